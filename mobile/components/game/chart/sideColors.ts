import type { Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";

import type { Theme } from "@/constants/theme";
import type { GameTeams } from "@/hooks/useGameTeams";
import { calculateContrast } from "@/utils/color";

const MIN_CONTRAST = 3;
const MIN_RGB_DISTANCE = 100;

export type SideColors = Record<Side, string>;

function calculateDistance(first: string, second: string): number {
  const readChannel = (color: string, offset: number) =>
    parseInt(color.slice(offset, offset + 2), 16);
  return Math.hypot(
    ...[1, 3, 5].map((offset) => readChannel(first, offset) - readChannel(second, offset)),
  );
}

/** A colour for each team that shows on a card and differs from the other's: its own, if possible. */
export function chooseSideColors(teams: GameTeams, { colors }: Theme): SideColors {
  const listCandidates = ({ primaryColor, secondaryColor }: Team) =>
    [primaryColor, secondaryColor, colors.secondary, colors.primary]
      .filter((color) => color !== null)
      .filter((color) => calculateContrast(color, colors.card) >= MIN_CONTRAST);
  const [home = colors.primary] = listCandidates(teams.home);
  const away = listCandidates(teams.away).find(
    (color) => calculateDistance(color, home) >= MIN_RGB_DISTANCE,
  );
  return { home, away: away ?? colors.warning };
}
