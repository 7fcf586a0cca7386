import { use } from "react";

import { PALETTES } from "@/constants/colors";

import { ColorSchemeContext } from "./contexts";

export function useActiveColorScheme() {
  return use(ColorSchemeContext);
}

export function usePalette() {
  return PALETTES[useActiveColorScheme()];
}
