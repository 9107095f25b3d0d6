/** ARIA allows `aria-pressed` on a button, and not `aria-selected`. */
export function getSelectedProps(isSelected: boolean) {
  return { "aria-pressed": isSelected };
}
