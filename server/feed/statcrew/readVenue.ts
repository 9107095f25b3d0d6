import { dateSchema } from "@chalkline/core/schemas/common";

import { createFileError, type XmlElement } from "./xml";

function readDate(venue: XmlElement): string {
  const text = venue.readText("date") ?? "";
  const [, month = "", day = "", year] = /^(\d\d?)\/(\d\d?)\/(\d{4})$/.exec(text) ?? [];
  const date = year ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : text;
  if (dateSchema.safeParse(date).success) return date;
  throw createFileError(`venue@date must be a date such as "2/15/2026", not "${text}".`);
}

/** Converts "6:30 PM" to "18:30". Scorers type this field freely, so other text is ignored. */
function readLocalStartTime(venue: XmlElement): string | undefined {
  const match = /^(0?[1-9]|1[0-2])(?::([0-5]\d))?\s*([ap])/i.exec(venue.readText("start") ?? "");
  if (!match) return undefined;
  const [, hour, minute = "00", period] = match;
  const hourOfDay = (Number(hour) % 12) + (period?.toLowerCase() === "p" ? 12 : 0);
  return `${String(hourOfDay).padStart(2, "0")}:${minute}`;
}

/** Reads where and when the game is played. Files state no time zone, so there is no `startTime`. */
export function readVenue(game: XmlElement) {
  const venue = game.findChild("venue");
  if (!venue) throw createFileError("it has no <venue>.");
  return {
    date: readDate(venue),
    localStartTime: readLocalStartTime(venue),
    gameNumber: venue.readInteger("dhgame") || undefined,
    scheduledInnings: venue.readInteger("schedinn") || undefined,
    venue: venue.readText("stadium"),
    neutral: venue.readFlag("neutralgame"),
    conferenceGame: venue.readFlag("leaguegame"),
    postseason: venue.readFlag("postseason"),
  };
}
