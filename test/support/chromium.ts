import which from "which";

/** Launch options for the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
  ],
};
