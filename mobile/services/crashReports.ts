import type { Client, Event } from "@bugsnag/expo";
import { scrubPersonalData } from "@chalkline/core/accounts/scrubPersonalData";
import type { AxiosError } from "axios";

import { startBugsnag } from "@/services/bugsnag";

const ONE_TIME_CODE = /\b\d{6}\b/g;
/** Bugsnag attaches a thrown value that is not an `Error` under "non-error parameter". */
const REDACTED_KEYS = [/email|token|authorization|userId/i, "code", "non-error parameter"];
/** A failing poll repeats, and is reported once in this interval. */
const REPEAT_INTERVAL_MS = 5 * 60_000;

let clientReady: Promise<Client | null> = Promise.resolve(null);
const reportTimesByFailure = new Map<string, number>();

function scrubText(text: string): string {
  return scrubPersonalData(text).replace(ONE_TIME_CODE, "[code]");
}

function scrubEvent(event: Event): void {
  // Bugsnag substitutes the device's id or IP address for a missing user id.
  event.setUser("[REDACTED]");
  event.request = { clientIp: "[REDACTED]" };
  event.device.id = undefined;
  event.context &&= scrubText(event.context);
  for (const error of event.errors) error.errorMessage = scrubText(error.errorMessage);
}

/** Reports unhandled errors from now on. Without `apiKey`, every report is dropped. */
export function startCrashReports(apiKey: string | undefined, url: string | undefined): void {
  if (!apiKey) return;
  clientReady = startBugsnag({
    apiKey,
    ...(url && { endpoints: { notify: url, sessions: url } }),
    autoTrackSessions: false,
    // Breadcrumbs hold URLs, console output and the labels of pressed controls.
    enabledBreadcrumbTypes: [],
    logger: null,
    redactedKeys: REDACTED_KEYS,
    onError: scrubEvent,
  }).catch(() => null);
}

export function reportError(error: unknown): void {
  const reportedError = error instanceof Error ? error : new Error(String(error));
  void clientReady.then((client) => client?.notify(reportedError));
}

/** Reports a render error, which Bugsnag cannot see once an error boundary has caught it. */
export function reportCrash(error: Error, componentStack: string): void {
  void clientReady.then((client) =>
    client?.notify(error, (event) => {
      event.severity = "error";
      event.unhandled = true;
      event.addMetadata("react", { componentStack });
    }),
  );
}

/** Reports the method, path and status of a failed call: never its query, headers or body. */
export function reportFailedCall({ config, response, code }: AxiosError): void {
  const path = config?.url?.split("?")[0];
  const failure = `${config?.method?.toUpperCase()} ${path} failed: ${response?.status ?? code}`;
  if (Date.now() - (reportTimesByFailure.get(failure) ?? 0) < REPEAT_INTERVAL_MS) return;
  reportTimesByFailure.set(failure, Date.now());

  void clientReady.then((client) =>
    client?.notify({ name: "FailedCall", message: failure }, (event) => {
      event.groupingHash = scrubText(failure);
    }),
  );
}
