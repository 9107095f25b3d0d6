/** On a phone, a gesture that activates has already cancelled the press beneath it. */
export const cancelPressAfterDrag = (): void => undefined;
