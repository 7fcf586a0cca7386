import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";

/** i18next derives its key type from string keys only, and the catalogue also has numeric ones. */
type WithStringKeys<Node> = Node extends string
  ? Node
  : { [Key in keyof Node as `${Key & (string | number)}`]: WithStringKeys<Node[Key]> };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: WithStringKeys<typeof en> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Values are rendered as native text, never as markup.
  interpolation: { escapeValue: false },
});

export { useTranslation } from "react-i18next";
