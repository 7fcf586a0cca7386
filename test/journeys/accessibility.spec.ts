import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";
import { doubleTextSize, findClippedTexts, findUnreachableControls, waitForTransitions } from "./support/layoutChecks";
import { SCREEN_TOURS } from "./support/screenTours";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const DISPLAYS = [
  { name: "light", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { name: "dark-small", colorScheme: "dark", viewport: { width: 320, height: 568 } },
  { name: "large-text", colorScheme: "light", viewport: { width: 320, height: 568 }, hasLargeText: true },
];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

for (const { name, colorScheme, viewport, hasLargeText } of DISPLAYS) {
  test.describe(name, () => {
    test.use({ colorScheme, viewport });

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`${tourName}: every screen meets WCAG 2.2 AA with no clipped text`, async ({ app, page }, testInfo) => {
        test.slow();
        if (hasLargeText) await doubleTextSize(page);

        await runTour(app, async (screenName) => {
          await waitForTransitions(page);
          await page.screenshot({ path: testInfo.outputPath(`${name}.${screenName}.png`) });
          const problems = await Promise.all([
            findViolations(page),
            findClippedTexts(page),
            findUnreachableControls(page),
          ]);
          expect.soft(problems.flat(), screenName).toEqual([]);
        });
      });
    }
  });
}
