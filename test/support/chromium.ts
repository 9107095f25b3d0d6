import which from "which";

/** Chromium reads only its last `--disable-features`, so Playwright's defaults are repeated. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

/** For every browser context, these load the address bar's popups in a renderer process. */
const PRELOADING_FEATURES = ["PreloadTopChromeWebUI", "WebUIOmniboxAimPopup", "WebUIOmniboxPopup"];

/** Launch options for the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...PRELOADING_FEATURES].join()}`,
  ],
};
