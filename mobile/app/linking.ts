import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParams } from "@/app/routes";
import { STACK_SCREENS, TAB_SCREENS } from "@/app/screenRegistry";
import { API_URL } from "@/constants/apiUrl";

function buildPathConfigs(screens: Record<string, { path: string; parse?: object }>) {
  return Object.fromEntries(
    Object.entries(screens).map(([name, { path, parse }]) => [name, { path, parse }]),
  );
}

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ["chalkline://", API_URL],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: buildPathConfigs(TAB_SCREENS) },
      ...buildPathConfigs(STACK_SCREENS),
    },
  },
};
