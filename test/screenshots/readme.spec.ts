import { test } from "@/test/journeys/support/fixtures";
import { waitForTransitions } from "@/test/journeys/support/layoutChecks";
import { SCREEN_TOURS } from "@/test/journeys/support/screenTours";

const SCREENSHOTS = [
  { tourName: "urge flow", colorScheme: "light", screenNames: ["home", "gave-in"] },
  { tourName: "urge flow", colorScheme: "dark", screenNames: ["breathing"] },
  { tourName: "no contact", colorScheme: "dark", screenNames: ["still-deciding"] },
];

for (const { tourName, colorScheme, screenNames } of SCREENSHOTS) {
  test(`writes ${screenNames.join(" and ")}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await SCREEN_TOURS[tourName](app, async (screenName) => {
      if (!screenNames.includes(screenName)) return;
      await waitForTransitions(page);
      await page.screenshot({ path: `docs/screenshots/${screenName}.png` });
    });
  });
}
