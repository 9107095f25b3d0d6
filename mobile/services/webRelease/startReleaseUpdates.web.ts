import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { AppStore } from "@/app/store";
import { isBuildOutdated } from "@/app/web/isBuildOutdated";
import { hasWorkInProgress } from "@/services/webRelease/hasWorkInProgress";

/** Leaves the network to the first screen before the service worker downloads the other files. */
const FIRST_CHECK_DELAY_MS = 3000;
const CHECK_INTERVAL_MS = 10 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 30_000;
const RELOAD_RETRY_INTERVAL_MS = 1000;

async function updateServiceWorker(): Promise<void> {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!("serviceWorker" in navigator)) return;
  // The default scope, /app/, would exclude /app and the server's root.
  const registration = await navigator.serviceWorker.register("/app/service-worker.js", {
    scope: "/",
  });
  await registration.update();
}

/** Installs each release for offline use, and reloads the page into it once that loses nothing. */
export function startReleaseUpdates(store: AppStore): void {
  let lastInputTime = -Infinity;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;

  function reloadWhenIdle() {
    const isIdle = document.hidden || performance.now() - lastInputTime > IDLE_TIMEOUT_MS;
    if (isIdle && navigator.onLine && !hasWorkInProgress(store)) location.reload();
    else reloadTimer = setTimeout(reloadWhenIdle, RELOAD_RETRY_INTERVAL_MS);
  }

  async function reloadIfOutdated() {
    const isOutdated = await isBuildOutdated();
    clearTimeout(reloadTimer);
    if (isOutdated) reloadWhenIdle();
  }

  function checkForRelease() {
    // An update fails without a connection. The next check repeats it.
    void updateServiceWorker().then(reloadIfOutdated, () => undefined);
  }

  for (const eventType of ["pointerdown", "keydown", "wheel"]) {
    const options = { capture: true, passive: true };
    window.addEventListener(eventType, () => (lastInputTime = performance.now()), options);
  }
  if ("serviceWorker" in navigator) {
    navigator.serviceWorker.addEventListener("controllerchange", () => void reloadIfOutdated());
  }
  window.addEventListener("online", checkForRelease);
  document.addEventListener("visibilitychange", checkForRelease);
  setTimeout(checkForRelease, FIRST_CHECK_DELAY_MS);
  setInterval(checkForRelease, CHECK_INTERVAL_MS);
}
