import type { ComponentType } from "react";

import { deferScreen } from "@/app/web/deferScreen";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { GameScreen } from "@/screens/GameScreen";
import { MoreScreen } from "@/screens/MoreScreen";

const FIRST_DOWNLOAD_SCREENS = { DashboardScreen, GameScreen, MoreScreen };

const componentsByFile = new Map(
  Object.entries(FIRST_DOWNLOAD_SCREENS) as [string, ComponentType][],
);

/** Returns the screen in `file`, or a wrapper that renders it once the deferred bundle has loaded. */
export function getScreenComponent(file: string): ComponentType {
  const component = componentsByFile.get(file) ?? deferScreen(file);
  componentsByFile.set(file, component);
  return component;
}
