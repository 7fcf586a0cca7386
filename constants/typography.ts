const FONT_FAMILY = {
  regular: "Figtree_400Regular",
  semiBold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} as const;

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT_FAMILY.bold, fontSize: 56, lineHeight: 64 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32 },
  subhead: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
