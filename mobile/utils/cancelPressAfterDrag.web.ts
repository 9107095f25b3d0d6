const CLICK_WINDOW_MS = 50;

/** Call it when a drag ends: the browser then clicks the element that moved with the mouse. */
export function cancelPressAfterDrag(): void {
  const options = { capture: true, once: true, signal: AbortSignal.timeout(CLICK_WINDOW_MS) };
  window.addEventListener("click", (event) => event.stopPropagation(), options);
}
