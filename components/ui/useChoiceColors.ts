import { usePalette } from "@/hooks/usePalette";

export function useChoiceColors(isChecked: boolean | undefined) {
  const palette = usePalette();
  return isChecked
    ? ({ textColor: "onBrand", colorStyle: { backgroundColor: palette.brand, borderColor: palette.brand } } as const)
    : ({ textColor: "ink", colorStyle: { backgroundColor: palette.card, borderColor: palette.outline } } as const);
}
