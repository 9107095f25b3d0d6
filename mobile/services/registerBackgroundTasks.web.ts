import type { AppStore } from "@/app/store";

/** A browser runs the app only while its tab is open, so there is no task to register. */
export const registerBackgroundTasks: (storeReady: Promise<AppStore>) => void = () => undefined;
