import type { AppStore } from "@/app/store";

export const registerBackgroundTasks: (storeReady: Promise<AppStore>) => void = () => {};
