const CLICK_WINDOW_MS = 50;

function cancelClick(event: Event): void {
  event.stopPropagation();
  // An anchor would otherwise load its address.
  event.preventDefault();
}

/** Call it when a drag ends: the browser then clicks the element that moved with the mouse. */
export function cancelPressAfterDrag(): void {
  const options = { capture: true, once: true, signal: AbortSignal.timeout(CLICK_WINDOW_MS) };
  window.addEventListener("click", cancelClick, options);
}
