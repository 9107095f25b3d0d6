import dayjs from "dayjs";

/** The Sunday that ends the week of `date`. Both are YYYY-MM-DD. */
export function getWeekEnd(date: string): string {
  const day = dayjs(date);
  return day.add((7 - day.day()) % 7, "day").format("YYYY-MM-DD");
}

/** The Sundays that end each week from that of `firstDate` to that of `lastDate`. */
export function listWeekEnds(firstDate: string, lastDate: string): string[] {
  const firstWeekEnd = dayjs(getWeekEnd(firstDate));
  return Array.from({ length: getWeekNumber(lastDate, firstDate) }, (_, index) =>
    firstWeekEnd.add(index, "week").format("YYYY-MM-DD"),
  );
}

/** The number of the week of `date`, where the week of `firstDate` is 1. */
export function getWeekNumber(date: string, firstDate: string): number {
  return dayjs(getWeekEnd(date)).diff(getWeekEnd(firstDate), "week") + 1;
}
