import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";

import { addDays, getLocalDate } from "@chalkline/core/format/dates";

dayjs.extend(customParseFormat);

export const DATE_ORDERS = ["month-first", "day-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as YYYY-MM-DD under each order. They differ only for a spelling such as 3/4/2025. */
export type DateReadings = Record<DateOrder, string | undefined>;

/** Spreadsheets count days from this date. */
const SERIAL_EPOCH = "1899-12-30";
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const MIDNIGHT_SUFFIX = /[t ]0?0:00(:00)?$/;

const DAYS = ["DD", "D"];
const MONTHS = ["MM", "M"];
const YEARS = ["YYYY", "YY"];

function combineFormats(firstParts: string[], secondParts: string[], thirdParts: string[]) {
  return firstParts.flatMap((first) =>
    secondParts.flatMap((second) => thirdParts.map((third) => `${first} ${second} ${third}`)),
  );
}

const UNAMBIGUOUS_FORMATS = [
  ...combineFormats(["YYYY"], MONTHS, DAYS),
  ...combineFormats(["MMM"], DAYS, YEARS),
  ...combineFormats(DAYS, ["MMM"], YEARS),
  "YYYYMMDD",
];
const MONTH_FIRST_FORMATS = combineFormats(MONTHS, DAYS, YEARS);
const DAY_FIRST_FORMATS = combineFormats(DAYS, MONTHS, YEARS);

/** Reduces a date to its three parts: "Friday, FEBRUARY 14th, 2025" is "Feb 14 2025". */
function normalizeDate(text: string): string {
  return text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, "")
    .replace(MIDNIGHT_SUFFIX, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "")
    .replace(/[a-z]+/, (month) => month.charAt(0).toUpperCase() + month.slice(1, 3))
    .replace(/\W+/g, " ")
    .trim();
}

function parseDate(text: string, formats: string[]): string | undefined {
  const date = dayjs(text, formats, true);
  return date.isValid() ? getLocalDate(date.toDate()) : undefined;
}

export function parseDateReadings(text: string): DateReadings {
  const normalized = normalizeDate(text);
  const date = /^\d{5}$/.test(text)
    ? addDays(SERIAL_EPOCH, Number(text))
    : parseDate(normalized, UNAMBIGUOUS_FORMATS);
  return {
    "month-first": date ?? parseDate(normalized, MONTH_FIRST_FORMATS),
    "day-first": date ?? parseDate(normalized, DAY_FIRST_FORMATS),
  };
}

/** The order of a file's dates, if exactly one order can read them all, as with 2/14/2025. */
export function detectDateOrder(dates: DateReadings[]): DateOrder | undefined {
  const orders = DATE_ORDERS.filter((order) => dates.every((readings) => readings[order]));
  return orders.length === 1 ? orders[0] : undefined;
}
