import dayjs from "dayjs";

import { addDays } from "./dates";

/** The Sunday that ends the week of `date`. Both are YYYY-MM-DD. */
export function getWeekEnd(date: string): string {
  return addDays(date, (7 - dayjs(date).day()) % 7);
}

/** The Sundays that end each week from that of `firstDate` to that of `lastDate`. */
export function listWeekEnds(firstDate: string, lastDate: string): string[] {
  const firstWeekEnd = getWeekEnd(firstDate);
  return Array.from({ length: getWeekNumber(lastDate, firstDate) }, (_, index) =>
    addDays(firstWeekEnd, 7 * index),
  );
}

/** The number of the week of `date`, where the week of `firstDate` is 1. */
export function getWeekNumber(date: string, firstDate: string): number {
  return dayjs(getWeekEnd(date)).diff(getWeekEnd(firstDate), "week") + 1;
}
