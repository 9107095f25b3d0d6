/**
 * Runs in the page. Lists the controls that a finger could reach now. `kind` is the same for the
 * controls of repeated rows, so that a long list does not outweigh a single button.
 */
export function listControls() {
  const roles = ["button", "link", "tab", "radio", "switch", "checkbox", "option", "menuitem"];
  const selector = ["button, a, input, textarea", ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const isExternalLink = element.href && !element.href.startsWith(`${location.origin}/app`);
    if (isExternalLink || element.disabled || element.ariaDisabled === "true") return [];
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (width === 0 || !element.contains(document.elementFromPoint(x, y))) return [];
    return {
      x,
      y,
      label: (element.ariaLabel ?? element.textContent).slice(0, 60),
      kind: `${element.role} ${element.className} ${element.parentElement.className}`,
      isTextField: element.matches("textarea, input:not([type=checkbox], [type=radio])"),
    };
  });
}
