import type { WidgetDisplay } from "@/services/widget/types";

/** Browsers have no home screen widget. */
export const widgetDisplay: WidgetDisplay | null = null;
