import { PALETTES } from "../colors";

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...["ink", "inkSoft", "brand", "danger"].flatMap((text) =>
    ["canvas", "card", "wash"].map((surface) => [text, surface]),
  ),
  ["onBrand", "brand"],
  ["onSand", "sand"],
  ["onDusk", "dusk"],
];

describe.each(Object.entries(PALETTES))("%s palette", (_scheme, palette) => {
  test.each(TEXT_PAIRS)("%s text on %s has a contrast of 4.5", (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["canvas", "card"])("a control's outline on %s has a contrast of 3", (surface) => {
    expect(getContrastRatio(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});
