import dayjs from "dayjs";

import { HOUR_MS } from "../../format/durations";
import { isInSeason } from "../gameSeason";
import { hasStarted } from "../gameStatus";
import type { ResolvedUpdate, TrackedGame } from "./trackedGame";

const MAX_PUSHED_AGE_YEARS = 10;
const MAX_RESULT_LEAD_MS = 48 * HOUR_MS;

/** Returns why the date of `update` cannot be right, or `null` if it can. */
export function findDateError(
  { fields, overrides }: TrackedGame,
  update: ResolvedUpdate,
  now: Date,
): string | null {
  const { date, season, source, stage = fields.stage, postseason = fields.postseason } = update;
  if (season !== undefined && !isInSeason({ date, stage, postseason }, season)) {
    return `The date ${date} is outside the ${season} season.`;
  }
  if (source.kind === "pushed" && dayjs(date).add(MAX_PUSHED_AGE_YEARS, "year").isBefore(now)) {
    return `The date ${date} is more than ${MAX_PUSHED_AGE_YEARS} years ago.`;
  }
  const newDate = overrides?.date ?? date;
  if (hasStarted(update) && Date.parse(newDate) > now.getTime() + MAX_RESULT_LEAD_MS) {
    return `The date ${newDate} is more than two days ahead, so the game cannot be ${update.status}.`;
  }
  // A team's key has limits per season, so the number of its seasons needs a bound too.
  if (source.teamId && dayjs(date).subtract(1, "year").isAfter(now)) {
    return `The date ${date} is more than a year ahead.`;
  }
  return null;
}
