// Renders every PNG in assets/images from assets/icon.svg. Usage: npx tsx scripts/render-icons.ts
import { readFile } from "node:fs/promises";
import path from "node:path";

import { chromium, type Page } from "@playwright/test";

import { findChromium } from "./chromium";

interface LogoColors {
  mainsail: string;
  jib: string;
  water: string;
}

interface ImageVariant {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  hasBackground: boolean;
  /** At 1, the logo fits in a centered circle whose diameter is 70% of `size`. */
  logoScale: number;
  /** Defaults to the colors in the SVG. */
  logoColors?: LogoColors;
}

const SOURCE_PATH = path.join(__dirname, "../assets/icon.svg");
const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");

const WHITE_COLORS: LogoColors = { mainsail: "#FFFFFF", jib: "#FFFFFF", water: "#FFFFFF" };
const LIGHT_THEME_COLORS: LogoColors = { mainsail: "#136B66", jib: "#79D2C3", water: "#136B66" };

// Launchers show the central 72 dp of a 108 dp layer. The logo then spans 50 dp, inside the 66 dp safe zone.
const ADAPTIVE_ICON_SCALE = 72 / 108;

const IMAGE_VARIANTS: ImageVariant[] = [
  { fileName: "icon.png", size: 1024, hasBackground: true, logoScale: 1 },
  { fileName: "adaptive-icon-foreground.png", size: 1024, hasBackground: false, logoScale: ADAPTIVE_ICON_SCALE },
  {
    fileName: "adaptive-icon-monochrome.png",
    size: 1024,
    hasBackground: false,
    logoScale: ADAPTIVE_ICON_SCALE,
    logoColors: WHITE_COLORS,
  },
  { fileName: "notification-icon.png", size: 96, hasBackground: false, logoScale: 1.35, logoColors: WHITE_COLORS },
  { fileName: "splash-light.png", size: 1024, hasBackground: false, logoScale: 1, logoColors: LIGHT_THEME_COLORS },
  { fileName: "splash-dark.png", size: 1024, hasBackground: false, logoScale: 1 },
];

function buildStyleSheet({ hasBackground, logoScale, logoColors }: ImageVariant): string {
  const colorRules = Object.entries(logoColors ?? {}).map(([elementId, color]) => `#${elementId} { color: ${color} }`);
  return [
    "body { margin: 0 }",
    "svg { display: block }",
    `#background { visibility: ${hasBackground ? "visible" : "hidden"} }`,
    `#logo { transform: scale(${logoScale}); transform-origin: center }`,
    ...colorRules,
  ].join("\n");
}

async function renderImage(page: Page, svg: string, variant: ImageVariant): Promise<void> {
  await page.setViewportSize({ width: variant.size, height: variant.size });
  await page.setContent(`<!doctype html><style>${buildStyleSheet(variant)}</style>${svg}`);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant.fileName),
    omitBackground: !variant.hasBackground,
  });
}

async function renderAllImages(): Promise<void> {
  const svg = await readFile(SOURCE_PATH, "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of IMAGE_VARIANTS) {
      await renderImage(page, svg, variant);
    }
  } finally {
    await browser.close();
  }
}

renderAllImages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
