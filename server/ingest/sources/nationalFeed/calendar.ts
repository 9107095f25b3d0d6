import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { memoize, range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { DAY_MS } from "@chalkline/core/format/durations";

import { SCOREBOARD_TIME_ZONE } from "./assumptions";

dayjs.extend(utc);
dayjs.extend(timezone);

export function getLocalTime(time: Date, timeZone: string): { date: string; hour: number } {
  const localTime = dayjs(time).tz(timeZone);
  return { date: localTime.format("YYYY-MM-DD"), hour: localTime.hour() };
}

/** The date of the scoreboard that lists the games that start at `time`. */
export function getScoreboardDate(time: Date): string {
  return getLocalTime(time, SCOREBOARD_TIME_ZONE).date;
}

export function countDaysApart(firstDate: string, secondDate: string): number {
  return Math.abs(Date.parse(firstDate) - Date.parse(secondDate)) / DAY_MS;
}

/** Conference tournaments end in May, and schools change conferences in the summer. */
export function hasConferencePlayEnded(season: number, now: Date): boolean {
  return getScoreboardDate(now) >= `${season}-06-01`;
}

/** Both sports play from February to June. */
export const listSeasonDates = memoize((season: number): readonly string[] => {
  const firstDate = `${season}-02-01`;
  const dateCount = countDaysApart(firstDate, `${season}-06-30`) + 1;
  return range(dateCount).map((dayIndex) => addDays(firstDate, dayIndex));
});
