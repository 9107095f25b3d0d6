import dayjs from "dayjs";

const DATE_FORMAT = "YYYY-MM-DD";

/** The calendar date (YYYY-MM-DD) of `instant` in the viewer's time zone. */
export function getLocalDate(instant: Date | number | string): string {
  return dayjs(instant).format(DATE_FORMAT);
}

export function isCalendarDate(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && getLocalDate(text) === text;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, "day").format(DATE_FORMAT);
}

/** "Mar 1". Takes a calendar date, or a timestamp to show in the viewer's time zone. */
export function formatMonthDay(date: string): string {
  return dayjs(date).format("MMM D");
}

/** "Sat, Mar 1" */
export function formatShortDate(date: string): string {
  return dayjs(date).format("ddd, MMM D");
}

/** "March 1, 2025" */
export function formatLongDate(date: string): string {
  return dayjs(date).format("MMMM D, YYYY");
}

/** "Today", "Yesterday", "Tomorrow" or "Sat, Mar 1", with the year if it is not that of `today`. */
export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return "Today";
  if (date === addDays(today, -1)) return "Yesterday";
  if (date === addDays(today, 1)) return "Tomorrow";
  const isSameYear = dayjs(date).isSame(today, "year");
  return isSameYear ? formatShortDate(date) : dayjs(date).format("MMM D, YYYY");
}

/** "2:05 PM", in the viewer's time zone. */
export function formatClockTime(instant: Date | number | string): string {
  return dayjs(instant).format("h:mm A");
}

/** The clock time of `instant`, preceded by its date unless that is the date of `now`. */
export function formatUpdateTime(instant: number | string, now: number): string {
  const date = getLocalDate(instant);
  const time = formatClockTime(instant);
  return date === getLocalDate(now) ? time : `${time}, ${formatMonthDay(date)}`;
}
