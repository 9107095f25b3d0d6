import { hash } from "node:crypto";

import { groupBy, sortBy } from "es-toolkit";

import type { StoredFinal } from "./loadRecapInputs";
import type { RecapRow } from "./tables";
import { writeUpNext } from "./writer/sentences/upNext";

const UP_NEXT_PARAGRAPH = /^Up next: .*$/im;

/** What a recap was written from. A difference means that its text may be outdated. */
export type RecapBasis = Pick<RecapRow, "gameDataHash"> & { upNext: string };

/** Covers what sources reported. A change to its format would flag every edited recap. */
function hashGameData({ date, teams, score, report }: StoredFinal): string {
  const { game, lines, plays } = report;
  const sections = groupBy(
    lines.filter((line) => line.type !== "field"),
    (line) => line.side + line.type,
  );
  const indexedLines = Object.values(sections).flatMap((section) =>
    section.map((line, lineIndex) => ({ lineIndex, ...line })),
  );
  const box = sortBy(indexedLines, ["lineIndex", "side", "type"]).map(
    ({ name, side, type, decision, stats }) => [name, side, type, decision, stats],
  );
  const { home, away } = teams;
  const data = [date, home.name, away.name, score, game.inning, game.lineScore, box, plays];
  return hash("sha1", JSON.stringify(data), "base64url");
}

export function buildRecapBasis(final: StoredFinal): RecapBasis {
  return { gameDataHash: hashGameData(final), upNext: writeUpNext(final) };
}

/**
 * An edited recap keeps its story, and its "Up next" paragraph follows the schedule. It is flagged
 * if the game was corrected, or if a next game changed that the admin may have put in other words.
 */
export function reviseEditedRecap(stored: RecapRow, basis: RecapBasis): RecapRow {
  const isCorrected = stored.gameDataHash !== basis.gameDataHash;
  const recap = { ...stored, ...basis, needsReview: stored.needsReview || isCorrected };
  if (stored.upNext === null || stored.upNext === basis.upNext) return recap;

  const isReworded = !stored.body.includes(stored.upNext);
  const body = stored.body.replace(
    isReworded ? UP_NEXT_PARAGRAPH : stored.upNext,
    () => basis.upNext,
  );
  const hadNextGame = body !== stored.body || UP_NEXT_PARAGRAPH.test(stored.upNext);
  return { ...recap, body, needsReview: recap.needsReview || (isReworded && hadNextGame) };
}
