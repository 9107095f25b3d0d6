import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { memoize } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { getSeasonOfDate } from "@chalkline/core/games/sports";

dayjs.extend(utc);
dayjs.extend(timezone);

const WEEKDAY_INDEXES = { sunday: 0, thursday: 4, friday: 5 };
/** No sample game is scheduled further ahead. */
export const FUTURE_DAY_COUNT = 12;
/** Today's first game starts this long before midnight, so that it is under way at midnight. */
const EARLY_START_MINUTES = 30;

export interface Calendar {
  now: Date;
  timeZone: string;
  today: string;
  season: number;
  isCurrentSeason: boolean;
  /** The Sunday on which the conference tournaments end. */
  conferenceFinalDate: string;
  /** The day on which the regionals open. */
  regionalDate: string;
}

/** Returns the latest `weekday` on or before `date`. */
export function findLatestWeekday(date: string, weekday: keyof typeof WEEKDAY_INDEXES): string {
  return addDays(date, -((dayjs.utc(date).day() - WEEKDAY_INDEXES[weekday] + 7) % 7));
}

/** The server groups rounds by weeks that begin on Thursday, so the two must not share one. */
function buildPostseasonDates(regionalDate: string) {
  const roundStartDate = findLatestWeekday(regionalDate, "thursday");
  return { regionalDate, conferenceFinalDate: findLatestWeekday(roundStartDate, "sunday") };
}

/** Creates the calendar of a season whose regionals opened yesterday. */
export function createCalendar(now: Date, timeZone = dayjs.tz.guess()): Calendar {
  const today = dayjs(now).tz(timeZone).format("YYYY-MM-DD");
  return {
    now,
    timeZone,
    today,
    // A fall game may belong to the next season, but a January game not to the previous one.
    season: getSeasonOfDate(addDays(today, FUTURE_DAY_COUNT)),
    isCurrentSeason: true,
    ...buildPostseasonDates(addDays(today, -1)),
  };
}

/** Creates the calendar of the season before, whose regionals opened at the end of May. */
export function createPreviousCalendar(calendar: Calendar): Calendar {
  const season = calendar.season - 1;
  const regionalDate = findLatestWeekday(`${season}-05-31`, "friday");
  return { ...calendar, season, isCurrentSeason: false, ...buildPostseasonDates(regionalDate) };
}

/** `dayjs.tz` is slow, and thousands of games share a few dates. */
const getDateParser = memoize((timeZone: string) =>
  memoize((date: string) => dayjs.tz(date, timeZone)),
);

export function getMidnight(date: string, timeZone: string): Date {
  return getDateParser(timeZone)(date).toDate();
}

/** Returns the time `minuteCount` minutes into `date`, rounded down to five minutes. */
export function buildStartTime({ timeZone }: Calendar, date: string, minuteCount: number): string {
  const roundedMinutes = 5 * Math.floor(minuteCount / 5);
  return dayjs(getMidnight(date, timeZone)).add(roundedMinutes, "minute").toISOString();
}

/** Returns the start time that lies `dayShare` (0 to 1) of the way through today. */
export function buildSpreadStartTime(calendar: Calendar, dayShare: number): string {
  const { today, timeZone } = calendar;
  const nextMidnight = dayjs(getMidnight(addDays(today, 1), timeZone));
  const dayMinutes = nextMidnight.diff(getMidnight(today, timeZone), "minute");
  const startMinute = dayShare * (dayMinutes + EARLY_START_MINUTES) - EARLY_START_MINUTES;
  return buildStartTime(calendar, today, startMinute);
}
