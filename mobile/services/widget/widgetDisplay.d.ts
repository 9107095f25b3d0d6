import type { WidgetDisplay } from "@/services/widget/types";

/** Implemented in widgetDisplay.ios.ts and widgetDisplay.android.tsx. Browsers have no widget. */
export const widgetDisplay: WidgetDisplay | null;
