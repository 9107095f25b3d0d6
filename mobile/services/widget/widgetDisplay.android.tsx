import { Paths } from "expo-file-system";
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from "react-native-android-widget";

import widgetConfig from "@/config/widget.json";
import { localizeLogos } from "@/services/widget/localizeLogos";
import type { WidgetDisplay } from "@/services/widget/types";
import { AndroidScoresWidget } from "@/widgets/AndroidScoresWidget";
import { UNLOADED_CONTENT, type WidgetContent } from "@/widgets/widgetContent";
import { buildWidgetLayout, WIDGET_PALETTES, type WidgetLayout } from "@/widgets/widgetLayout";

const widgetName = widgetConfig.name;

/** The space, in dp, that two columns, two rows and four rows of games need. */
const TWO_COLUMN_WIDTH = 290;
const TWO_ROW_HEIGHT = 140;
const FOUR_ROW_HEIGHT = 290;

function fitLayout({ games }: WidgetContent, { width, height }: WidgetInfo): WidgetLayout {
  if (width < TWO_COLUMN_WIDTH) return buildWidgetLayout(games, "small");
  if (height < TWO_ROW_HEIGHT) return buildWidgetLayout(games.slice(0, 1), "medium");
  return buildWidgetLayout(games, height < FOUR_ROW_HEIGHT ? "medium" : "large");
}

function buildWidget(content: WidgetContent, widgetInfo: WidgetInfo) {
  const props = { content, layout: fitLayout(content, widgetInfo) };
  return {
    light: <AndroidScoresWidget {...props} colors={WIDGET_PALETTES.light} />,
    dark: <AndroidScoresWidget {...props} colors={WIDGET_PALETTES.dark} />,
  };
}

export const widgetDisplay: WidgetDisplay = {
  setupSteps: [
    "Touch and hold an empty spot on your home screen.",
    "Tap Widgets and find Chalkline.",
    "Drag Scores into place, then pull its edges to resize it.",
  ],

  async showContent(remoteContent) {
    if ((await getWidgetInfo(widgetName)).length === 0) return;
    const content = await localizeLogos(remoteContent, Paths.cache);
    await requestWidgetUpdate({ widgetName, renderWidget: (info) => buildWidget(content, info) });
  },

  requestPlacement: () => requestPinWidget({ widgetName }),

  registerTasks(loadContent) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === "WIDGET_DELETED") return;
      const content = await localizeLogos((await loadContent()) ?? UNLOADED_CONTENT, Paths.cache);
      renderWidget(buildWidget(content, widgetInfo));
    });
  },
};
