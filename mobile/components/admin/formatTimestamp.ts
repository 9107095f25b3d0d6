import { formatClockTime, formatLongDate } from "@chalkline/core/format/dates";

/** "March 1, 2025 · 2:05 PM" */
export function formatTimestamp(instant: string): string {
  return `${formatLongDate(instant)} · ${formatClockTime(instant)}`;
}
