import fs from "node:fs";
import { chromium } from "playwright-core";
import { findBrowser } from "../../../scripts/setup/browser.js";
import { packageFile } from "../packages.js";
import { INTER_FILES } from "./text.js";

const ICON_FILE = packageFile(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf",
);

const fontFace = (family, { weight, file }) =>
  `@font-face{font-family:${family};font-weight:${weight};` +
  `src:url(data:font/ttf;base64,${fs.readFileSync(file, "base64")})}`;

/** Writes drawn screens side by side as one PNG. Their pictures come from `server`. */
export const writeSheet = async (file, screens, { server, width = 2000 }) => {
  const browser = await chromium.launch({ executablePath: await findBrowser() });
  try {
    const page = await browser.newPage({ viewport: { width, height: 400 } });
    const faces = INTER_FILES.map((font) => fontFace("Inter", font));
    faces.push(fontFace("ionicons", { weight: 400, file: ICON_FILE }));
    const body = `<style>${faces.join("")}</style><body style="margin:0">${screens.join("")}`;
    // The sheet is given an address on the server, whose pictures are for its own pages.
    const address = `${server}/sheet`;
    await page.route(
      (url) => url.origin !== server,
      (route) => route.abort(),
    );
    await page.route(address, (route) =>
      route.fulfill({ body, contentType: "text/html; charset=utf-8" }),
    );
    await page.goto(address);
    await page.screenshot({ path: file, type: "png", fullPage: true });
  } finally {
    await browser.close();
  }
};
