import { deferSheet } from "@/app/web/deferSheet";

// Sheets import Reanimated and Gesture Handler, which are too large for the first download.
export const BoxLineSheet = deferSheet((bundle) => bundle.BoxLineSheet);
