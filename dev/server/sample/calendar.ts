import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { getSeasonOfDate } from "@chalkline/core/games/sports";

dayjs.extend(utc);
dayjs.extend(timezone);

export interface Calendar {
  now: Date;
  timeZone: string;
  today: string;
  /** Today's year. Sample games in the December before it belong to it too. */
  season: number;
}

export function createCalendar(now: Date, timeZone = dayjs.tz.guess()): Calendar {
  const today = dayjs(now).tz(timeZone).format("YYYY-MM-DD");
  return { now, timeZone, today, season: getSeasonOfDate(today) };
}

/** Lists the dates from `firstOffset` to `lastOffset` days after `date`, inclusive. */
export function listDates(date: string, firstOffset: number, lastOffset: number): string[] {
  return range(firstOffset, lastOffset + 1).map((dayCount) => addDays(date, dayCount));
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayIndex(date: string): number {
  return dayjs.utc(date).diff(dayjs.utc(0), "day");
}

export function isMonday(date: string): boolean {
  return dayjs.utc(date).day() === 1;
}

export function getMidnight(date: string, timeZone: string): Date {
  return dayjs.tz(date, timeZone).toDate();
}

/** Returns the time `minuteCount` minutes after `time`, rounded down to five minutes. */
export function buildStartTime(time: Date, minuteCount: number): string {
  const start = dayjs(time).add(minuteCount, "minute").startOf("minute");
  return start.subtract(start.minute() % 5, "minute").toISOString();
}
