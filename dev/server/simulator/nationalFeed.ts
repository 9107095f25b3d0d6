import { omit, pick } from "es-toolkit";

import type { BoxLineUpdate, GameSnapshot } from "@chalkline/core/schemas/feed";

function reduceBoxLine(line: BoxLineUpdate): BoxLineUpdate {
  switch (line.type) {
    case "bat":
      return { ...line, stats: pick(line.stats, ["AB", "R", "H", "RBI", "BB"]) };
    case "pitch":
      return {
        ...omit(line, ["decision"]),
        stats: pick(line.stats, ["outs", "H", "R", "ER", "BB", "SO", "BF"]),
      };
    case "field":
      return line;
  }
}

/** Removes what the national feed does not report, which the server then counts from the plays. */
export function reduceToNationalFeed(snapshot: GameSnapshot): GameSnapshot {
  return {
    ...omit(snapshot, ["balls", "strikes", "pitchSequence", "outs", "bases", "batter", "pitcher"]),
    box: snapshot.box?.map(reduceBoxLine),
  };
}
