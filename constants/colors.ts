const light = {
  canvas: "#F4F7F5",
  card: "#FFFFFF",
  wash: "#DCEDE8",
  line: "#D5E0DC",
  outline: "#74897F",
  ink: "#14282A",
  inkSoft: "#4A6163",
  brand: "#136B66",
  onBrand: "#FFFFFF",
  sand: "#F6E7CE",
  onSand: "#6B4612",
  dusk: "#4B4C8C",
  onDusk: "#FFFFFF",
  /** Deletion and form errors only: never an outcome, a slip or a forecast level. */
  danger: "#A63A2E",
  switchThumb: "#FFFFFF",
  scrim: "#0C171999",
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;
export type ColorScheme = "light" | "dark";

const dark: Palette = {
  canvas: "#0C1719",
  card: "#152528",
  wash: "#1A3A3A",
  line: "#27403F",
  outline: "#6A8884",
  ink: "#E8F2EF",
  inkSoft: "#A5BDB9",
  brand: "#79D2C3",
  onBrand: "#06211F",
  sand: "#43351C",
  onSand: "#F2D6A4",
  dusk: "#B4B5F2",
  onDusk: "#191A42",
  danger: "#F2A197",
  switchThumb: "#E8F2EF",
  scrim: "#000000B3",
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
