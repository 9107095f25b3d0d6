/** Browsers offer only a coarse vibration, which is too strong for a selection. */
export function playSelectionHaptic(): void {}
