// What the reader assumes without having seen it in a real file. It has seen finished baseball
// games and one live demo game; it reads softball files like baseball files.
import { formatInningBreak } from "@chalkline/core/games/gameStatus";
import type { GameUpdate } from "@chalkline/core/schemas/feed";

import type { XmlElement } from "./xml";

/**
 * An unfinished file is a pregame file until it shows a play, a pitch or a later half inning.
 * Nothing is known to mark a suspended game, so it stays live.
 */
export function isPregame(status: XmlElement | undefined, playCount: number): boolean {
  if (playCount > 0) return false;
  if (!status) return true;
  const isTopOfFirst = (status.readInteger("inning") ?? 1) <= 1 && status.readText("vh") !== "H";
  return isTopOfFirst && ["b", "s", "outs", "np"].every((name) => !status.readInteger(name));
}

/** With `endinn="Y"` and three outs, the status still describes the half inning that has ended. */
export function readInningBreak(status: XmlElement): Partial<GameUpdate> {
  const inning = status.readInteger("inning");
  if (!inning || !status.readFlag("endinn") || status.readInteger("outs") !== 3) return {};
  return {
    statusNote: formatInningBreak(inning, status.readText("vh") === "H" ? "bottom" : "top"),
    balls: null,
    strikes: null,
    bases: [false, false, false],
    batter: null,
    pitcher: null,
  };
}
