import { chromium } from "playwright-core";
import { findBrowser } from "../../scripts/setup/browser.js";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 820, height: 1180 };
export const DESKTOP = { width: 1280, height: 800 };

/** Loopback under a name that the browser does not trust, like a laptop's on a home network. */
export const LAN_HOST = "laptop.test";

// Generous, because only a failing test waits this long.
const PATIENCE_MS = 30_000;

export const launchBrowser = async () =>
  chromium.launch({
    executablePath: await findBrowser(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--lang=en-GB",
      `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
    ],
    // On Linux the date field takes its order from here.
    env: { ...process.env, LANGUAGE: "en_GB" },
  });

/** A phone with its own storage. `options` are Playwright's for a browser context. */
export const newDevice = async (browser, options) => {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "Europe/London",
    serviceWorkers: "block",
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  return context.newPage();
};
