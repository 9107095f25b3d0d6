import type { Sport } from "../games/sports";
import { groupGames } from "./gameGroups";
import type { ScheduleGame } from "./scheduleGame";

/** The NCAA fixes each sport's opening weekend this many weeks before the regionals. */
const WEEKS_FROM_OPENING_TO_REGIONALS: Record<Sport, number> = { baseball: 15, softball: 14 };
/** A week with a smaller share of the busiest week's games holds only early or misdated games. */
const MIN_OPENING_WEEK_SHARE = 0.25;

export function findSeasonOpeningWeek(schedule: ScheduleGame[]): number {
  const weeks = groupGames(schedule, (game) => game.week);
  const minGameCount = MIN_OPENING_WEEK_SHARE * Math.max(...weeks.map((games) => games.length));
  return weeks.find((games) => games.length >= minGameCount)?.[0].week ?? Infinity;
}

/** The week in which the regionals are due, for a schedule that does not list them yet. */
export function estimateRegionalWeek(schedule: ScheduleGame[], sport: Sport): number {
  return findSeasonOpeningWeek(schedule) + WEEKS_FROM_OPENING_TO_REGIONALS[sport];
}
