/** Resolves when `signal` aborts, or after `timeoutMs` if that is given and comes first. */
export function waitForAbort(signal: AbortSignal, timeoutMs?: number): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = timeoutMs === undefined ? undefined : setTimeout(resolve, timeoutMs);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
