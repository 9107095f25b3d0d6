/** A phone has every screen in its one bundle, so there is nothing to download. */
export const usePreloadScreens: (isReady: boolean) => void = () => undefined;
