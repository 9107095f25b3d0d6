import type { PinDisplay } from "@/services/pins/types";

/** Implemented in pinDisplay.ios.ts, pinDisplay.android.ts and pinDisplay.web.ts. */
export const pinDisplay: PinDisplay;
