import { isSubstance, type GoalKind } from "./goal";

type SupportCategory = "emergency" | "crisis" | "quitline" | "abuse";

export interface SupportContact {
  category: SupportCategory;
  /** A phone number as it is written locally, or a host name when `isWebsite` is set. */
  address: string;
  isWebsite?: boolean;
  acceptsTexts?: boolean;
  note?: "samaritans" | "lifeline" | "england" | "englandWomen" | "womensShelters" | "womensAid" | "womensRefuge";
}

const CONTACTS_BY_REGION = {
  US: [
    { category: "emergency", address: "911" },
    { category: "crisis", address: "988", acceptsTexts: true },
    { category: "quitline", address: "1-800-784-8669" },
    { category: "abuse", address: "1-800-799-7233" },
  ],
  CA: [
    { category: "emergency", address: "911" },
    { category: "crisis", address: "988", acceptsTexts: true },
    { category: "quitline", address: "1-866-366-3667" },
    { category: "abuse", address: "sheltersafe.ca", isWebsite: true, note: "womensShelters" },
  ],
  GB: [
    { category: "emergency", address: "999" },
    { category: "crisis", address: "116 123", note: "samaritans" },
    { category: "quitline", address: "0300 123 1044", note: "england" },
    { category: "abuse", address: "0808 2000 247", note: "englandWomen" },
  ],
  IE: [
    { category: "emergency", address: "112" },
    { category: "emergency", address: "999" },
    { category: "crisis", address: "116 123", note: "samaritans" },
    { category: "quitline", address: "1800 201 203" },
    { category: "abuse", address: "1800 341 900", note: "womensAid" },
  ],
  AU: [
    { category: "emergency", address: "000" },
    { category: "crisis", address: "13 11 14", note: "lifeline" },
    { category: "quitline", address: "13 7848" },
    { category: "abuse", address: "1800 737 732" },
  ],
  NZ: [
    { category: "emergency", address: "111" },
    { category: "crisis", address: "1737", acceptsTexts: true },
    { category: "quitline", address: "0800 778 778" },
    { category: "abuse", address: "0800 733 843", note: "womensRefuge" },
  ],
} satisfies Record<string, SupportContact[]>;

export type SupportRegion = keyof typeof CONTACTS_BY_REGION;

export const HELPLINE_DIRECTORY_HOST = "findahelpline.com";

export function isSupportRegion(regionCode: string | null): regionCode is SupportRegion {
  return regionCode !== null && regionCode in CONTACTS_BY_REGION;
}

export function getSupportContacts(region: SupportRegion, kind: GoalKind | undefined): SupportContact[] {
  return CONTACTS_BY_REGION[region].filter(({ category }) => {
    if (category === "quitline") return kind !== undefined && isSubstance(kind);
    if (category === "abuse") return kind === "no_contact";
    return true;
  });
}
