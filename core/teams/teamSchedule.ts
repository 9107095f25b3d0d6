import { isCountedFinal } from "../games/results";
import type { SeriesGroup } from "../games/seriesGroups";
import { summarizeFinals } from "../games/teamScore";
import { getSite, type Site } from "../rankings/sites";
import type { Game } from "../schemas/games";
import type { TeamRecord } from "../schemas/teams";

/** A schedule opens on at least this many groups. */
const MIN_OPEN_GROUP_COUNT = 5;

/** The live game of `schedule`, else its next one. */
export function findCurrentGame(schedule: readonly Game[], today: string): Game | undefined {
  return (
    schedule.find(({ status }) => status === "live") ??
    schedule.find(({ status, date }) => status === "scheduled" && date >= today)
  );
}

/** The index at which a schedule opens: the group before the current game's, or near the end. */
export function findOpeningIndex(groups: SeriesGroup[], today: string): number {
  const currentGame = findCurrentGame(groups.flat(), today);
  const currentIndex = currentGame
    ? groups.findIndex((games) => games.includes(currentGame))
    : groups.length;
  return Math.max(0, Math.min(currentIndex - 1, groups.length - MIN_OPEN_GROUP_COUNT));
}

export function countSiteRecord(schedule: readonly Game[], teamId: string, site: Site): TeamRecord {
  const finals = schedule.filter((game) => isCountedFinal(game) && getSite(game, teamId) === site);
  return summarizeFinals(finals, teamId).record;
}
