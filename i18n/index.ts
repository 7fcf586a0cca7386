import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";

import { createInstance } from "i18next";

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

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Values are rendered as native text, never as markup.
  interpolation: { escapeValue: false },
});

/** The language never changes while the app runs, so components call this directly instead of subscribing. */
export const t = i18n.t;
