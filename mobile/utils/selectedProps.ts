/** The accessibility props of a button that can be selected. */
export function getSelectedProps(isSelected: boolean) {
  return { "aria-selected": isSelected };
}
