import { findChromium } from "../../scripts/chromium";

export const PREVIEW_URL = "http://127.0.0.1:8090";

export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
};

export function getLaunchOptions() {
  return { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] };
}
