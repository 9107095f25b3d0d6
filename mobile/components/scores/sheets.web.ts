import { deferSheet } from "@/app/web/deferSheet";

// Sheets import Reanimated and Gesture Handler, which are too large for the first download.
export const ConferenceSheet = deferSheet((bundle) => bundle.ConferenceSheet);
export const DateSheet = deferSheet((bundle) => bundle.DateSheet);
