import { dateSchema } from "@chalkline/core/schemas/common";

import { PressBoxFileError, type XmlElement } from "./xml";

const START_TIME = /^(2[0-3]|[01]?\d)(?:[:.]([0-5]\d)(?::\d\d)?)?\s*(?:([ap])\.?m?\b)?/;
/** Without AM or PM, a lower hour is in the afternoon or evening. */
const EARLIEST_START_HOUR = 9;

function readDate(venue: XmlElement): string {
  const text = venue.readText("date") ?? "";
  const [, month = "", day = "", year] = /^(\d\d?)\/(\d\d?)\/(\d{4})$/.exec(text) ?? [];
  const date = year ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : text;
  if (dateSchema.safeParse(date).success) return date;
  throw new PressBoxFileError(`venue@date must be a date such as "2/15/2026", not "${text}".`);
}

/**
 * Converts "6:30 PM", "6:30" and "18:30" to "18:30". Scorers type this field freely, so other text
 * is ignored.
 */
function readLocalStartTime(venue: XmlElement): string | undefined {
  const text = (venue.readText("start") ?? "").toLowerCase().replace(/^(12\S* ?)?noon/, "12 pm");
  const [, hourText, minute, period] = START_TIME.exec(text) ?? [];
  if (!minute && !period) return undefined;
  const hour = Number(hourText);
  const isAfternoon = period ? period === "p" : hour >= 12 || hour < EARLIEST_START_HOUR;
  return `${String((hour % 12) + (isAfternoon ? 12 : 0)).padStart(2, "0")}:${minute ?? "00"}`;
}

/** Reads where and when the game is played. Files state no time zone, so there is no `startTime`. */
export function readVenue(game: XmlElement) {
  const venue = game.findChild("venue");
  if (!venue) throw new PressBoxFileError("it has no <venue>.");
  return {
    date: readDate(venue),
    localStartTime: readLocalStartTime(venue),
    gameNumber: venue.readInteger("dhgame") || undefined,
    scheduledInnings: venue.readInteger("schedinn") || undefined,
    venue: venue.readText("stadium"),
    stage: venue.readFlag("exhibition") ? ("exhibition" as const) : undefined,
    neutral: venue.readFlag("neutralgame"),
    conferenceGame: venue.readFlag("leaguegame"),
    postseason: venue.readFlag("postseason"),
  };
}
