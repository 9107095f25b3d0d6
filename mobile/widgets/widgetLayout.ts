import { MAX_WIDGET_GAME_COUNT } from "@chalkline/core/games/widgetGames";

import { BRAND, type Theme, THEMES } from "@/constants/theme";
import type { WidgetGame } from "@/widgets/widgetContent";

export type WidgetSize = "small" | "medium" | "large";

/** The arrangement that the iOS widget, the Android widget and the in-app preview all draw. */
export interface WidgetLayout {
  /** Rows have equal heights. An empty row only takes up space. */
  rows: WidgetGame[][];
  /** Whether the status is above the teams, and the header has no room for the app's name. */
  isNarrow: boolean;
  nameField: "name" | "initials";
  markSize: number;
  nameSize: number;
  scoreSize: number;
  statusWidth: number;
}

const FEATURED_METRICS = { markSize: 30, nameSize: 15, scoreSize: 24, statusWidth: 72 };
const REGULAR_METRICS = { markSize: 24, nameSize: 15, scoreSize: 18, statusWidth: 72 };
const COMPACT_METRICS = { markSize: 18, nameSize: 12, scoreSize: 15, statusWidth: 50 };

export function buildWidgetLayout(games: WidgetGame[], size: WidgetSize): WidgetLayout {
  if (size === "small") {
    return {
      ...FEATURED_METRICS,
      rows: [games.slice(0, 1)],
      isNarrow: true,
      nameField: "initials",
    };
  }
  if (size === "large") {
    const rows = Array.from({ length: MAX_WIDGET_GAME_COUNT }, (_, index) =>
      games.slice(index, index + 1),
    );
    return { ...REGULAR_METRICS, rows, isNarrow: false, nameField: "name" };
  }
  if (games.length > 2) {
    const rows = [games.slice(0, 2), games.slice(2)];
    return { ...COMPACT_METRICS, rows, isNarrow: false, nameField: "initials" };
  }
  const metrics = games.length === 1 ? FEATURED_METRICS : COMPACT_METRICS;
  return { ...metrics, rows: games.map((game) => [game]), isNarrow: false, nameField: "name" };
}

function buildPalette({ colors }: Theme) {
  return {
    background: colors.card,
    tile: colors.inset,
    text: colors.text,
    secondaryText: colors.secondary,
    brand: colors.primary,
    live: BRAND.live,
    onLive: BRAND.white,
  };
}

export type WidgetPalette = Record<keyof ReturnType<typeof buildPalette>, string>;

/** A widget follows the system's appearance rather than the app's theme. */
export const WIDGET_PALETTES = {
  light: buildPalette(THEMES.light),
  dark: buildPalette(THEMES.dark),
};
