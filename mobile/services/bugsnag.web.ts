import type { Client, Config } from "@bugsnag/browser";

/** @bugsnag/expo needs expo-file-system, which browsers lack, so the web uses the browser notifier. */
export async function startBugsnag(config: Config): Promise<Client> {
  const { default: Bugsnag } = await import("@bugsnag/browser");
  return Bugsnag.start({
    ...config,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
}
