import type { Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";

import type { Theme } from "@/constants/theme";
import type { GameTeams } from "@/hooks/useGameTeams";
import { calculateContrast, mixColors, parseColor } from "@/utils/color";

const MIN_CONTRAST = 3;
const MIN_RGB_DISTANCE = 100;
/** How far a team's colour that lacks contrast is moved toward the text colour. */
const SHADE_SHARE = 0.4;

export type SideColors = Record<Side, string>;

function calculateDistance(first: string, second: string): number {
  const secondChannels = parseColor(second);
  return Math.hypot(
    ...parseColor(first).map((channel, index) => channel - (secondChannels[index] ?? 0)),
  );
}

/** A colour for each team that shows on a card and differs from the other's: its own, if possible. */
export function chooseSideColors(teams: GameTeams, { colors }: Theme): SideColors {
  const listCandidates = ({ primaryColor, secondaryColor }: Team) =>
    [
      primaryColor,
      secondaryColor,
      primaryColor && mixColors(primaryColor, colors.text, SHADE_SHARE),
      colors.secondary,
      colors.primary,
    ]
      .filter((color) => color !== null)
      .filter((color) => calculateContrast(color, colors.card) >= MIN_CONTRAST);
  const [home = colors.primary] = listCandidates(teams.home);
  const away = listCandidates(teams.away).find(
    (color) => calculateDistance(color, home) >= MIN_RGB_DISTANCE,
  );
  return { home, away: away ?? colors.warning };
}
