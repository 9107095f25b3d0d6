/** Browsers have no home screen widget. */
export const widgetDisplay = null;
