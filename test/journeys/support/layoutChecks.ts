/** Doubles every font size and line height and nothing else, as a phone's text size setting does. */
export async function doubleTextSize(page) {
  await page.addInitScript(() => {
    const insertSheetRule = CSSStyleSheet.prototype.insertRule;
    CSSStyleSheet.prototype.insertRule = function insertDoubledRule(rule, index) {
      const doubledRule = rule.replace(
        /(font-size|line-height):(\d+)px/,
        (_, property, size) => `${property}:${2 * size}px`,
      );
      return insertSheetRule.call(this, doubledRule, index);
    };
  });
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

/** Returns the controls that lie beyond the top or bottom of the screen with no scroll view to reach them. */
export function findUnreachableControls(page) {
  return page.evaluate(() => {
    const hasScrollingAncestor = (element) =>
      element !== null &&
      ((getComputedStyle(element).overflowY === "auto" && element.scrollHeight > element.clientHeight) ||
        hasScrollingAncestor(element.parentElement));
    return [...document.querySelectorAll("button")]
      .filter((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        return (top < 0 || bottom > window.innerHeight) && !hasScrollingAncestor(element);
      })
      .map((element) => `unreachable: ${element.textContent}`);
  });
}

/** Covers the longest entrance, which is the sheet's. */
export function waitForTransitions(page) {
  return page.waitForTimeout(700);
}
