import dayjs from "dayjs";

import { addDays } from "../format/dates";

/** The Sunday that ends the week of `date`. Both are YYYY-MM-DD. */
export function getWeekEnd(date: string): string {
  return addDays(date, (7 - dayjs(date).day()) % 7);
}

/** The number of the week of `date`, where the week of `firstDate` is 1. */
export function getWeekNumber(date: string, firstDate: string): number {
  return dayjs(getWeekEnd(date)).diff(getWeekEnd(firstDate), "week") + 1;
}

/** The Tuesday on or before `date`. A week of series ends on Monday, with its make-up games. */
export function getSeriesWeekStart(date: string): string {
  return addDays(date, -((dayjs(date).day() + 5) % 7));
}
