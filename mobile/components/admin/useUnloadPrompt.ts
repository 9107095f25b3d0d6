/** A phone gives an app no chance to ask before it is closed. */
export const useUnloadPrompt: (isEnabled: boolean) => void = () => undefined;
