import { widgetsDirectory } from "expo-widgets";

import { localizeLogos } from "@/services/widget/localizeLogos";
import type { WidgetDisplay } from "@/services/widget/types";
import { iosScoresWidget, type IosWidgetProps } from "@/widgets/IosScoresWidget";
import { buildWidgetLayout, WIDGET_PALETTES } from "@/widgets/widgetLayout";

export const widgetDisplay: WidgetDisplay = {
  setupSteps: [
    "Touch and hold an empty spot on your Home Screen.",
    "Tap Edit, then Add Widget, and search for Chalkline.",
    "Pick a size and tap Add Widget.",
  ],

  async showContent(remoteContent) {
    const content = await localizeLogos(remoteContent, widgetsDirectory);
    const props: IosWidgetProps = {
      content,
      palettes: WIDGET_PALETTES,
      layouts: {
        systemSmall: buildWidgetLayout(content.games, "small"),
        systemMedium: buildWidgetLayout(content.games, "medium"),
        systemLarge: buildWidgetLayout(content.games, "large"),
      },
    };
    // Props are stored in UserDefaults, which cannot hold the nil that `undefined` becomes.
    iosScoresWidget.updateSnapshot(JSON.parse(JSON.stringify(props)) as IosWidgetProps);
  },
};
