import { TEXT_VARIANTS } from "@/constants/typography";

/** Doubles every font size and line height and nothing else, as a phone's text size setting does. */
export async function doubleTextSize(page) {
  const css = Object.values(TEXT_VARIANTS)
    .flatMap(({ fontSize, lineHeight }) => [
      ["font-size", fontSize],
      ["line-height", lineHeight],
    ])
    .map(([property, size]) => `[style*="${property}: ${size}px"] { ${property}: ${2 * size}px !important; }`)
    .join("\n");
  await page.addInitScript((text) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(text);
    document.adoptedStyleSheets = [sheet];
  }, css);
}

/** Returns the visible texts that overflow their own box or the width of the screen. */
export function findClippedTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto]:not(input, textarea)")]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return (
          width > 0 && (left < -1 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1)
        );
      })
      .map((element) => element.textContent),
  );
}

/** Covers the longest entrance, which is the sheet's. */
export function waitForTransitions(page) {
  return page.waitForTimeout(700);
}
