import type { AppStore } from "@/app/store";

/** A phone gets its releases from the app store. */
export const startReleaseUpdates: (store: AppStore) => void = () => undefined;
