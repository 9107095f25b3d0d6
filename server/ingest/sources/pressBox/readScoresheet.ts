import type { GameUpdate, Scoresheet } from "@chalkline/core/schemas/feed";

import { hashValue } from "../../games/updateDigests";
import type { XmlElement } from "./xml";

/** The fewest plays of a whole inning. */
const OPENING_PLAY_COUNT = 6;

/** Reads what identifies the file that `update` was read from, apart from its date and start. */
export function readScoresheet(game: XmlElement, update: GameUpdate): Scoresheet {
  const { status, inning, homeRuns, awayRuns, lineScore, box, plays = [] } = update;
  const fileId = game.findChild("venue")?.readText("gameid");
  const openingTexts = plays.slice(0, OPENING_PLAY_COUNT).map((play) => play.text);
  return {
    ...(fileId && { fileId: hashValue(fileId) }),
    ...(openingTexts.length === OPENING_PLAY_COUNT && { openingDigest: hashValue(openingTexts) }),
    ...(status === "final" &&
      inning && { resultDigest: hashValue([homeRuns, awayRuns, lineScore, box]) }),
  };
}
