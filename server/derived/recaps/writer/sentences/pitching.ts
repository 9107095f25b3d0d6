import { compact } from "es-toolkit";

import { buildPlayerKey } from "@chalkline/core/stats/boxScore";

import type { GameFacts } from "../facts/gameFacts";
import { getWinner, listPitchers, type RecapLine } from "../standouts";
import {
  joinList,
  joinSentences,
  joinWords,
  spellCount,
  spellInnings,
  spellNumber,
  spellTotal,
} from "./grammar";
import type { Wording } from "./wording";

/** The outs from which a starter who did not get the win is worth a sentence. */
const MIN_NOTABLE_OUTS = 15;
const MIN_NOTABLE_STRIKEOUTS = 6;

function describeRunsAllowed({ stats: { R, ER } }: RecapLine): string | false {
  if (R === undefined) return ER !== undefined && spellCount(ER, "earned run");
  if (ER === undefined || ER >= R) return spellCount(R, "run");
  return ER === 0
    ? spellTotal(R, "unearned run")
    : `${spellCount(R, "run")} (${spellNumber(ER)} earned)`;
}

/** "allowed two runs and five hits in six innings", or "" if the line has none of these. */
function describeOuting(line: RecapLine, verbEnding: "ed" | "ing"): string {
  const { outs, H, R } = line.stats;
  if (outs && R === 0) {
    if (H)
      return `allow${verbEnding} ${spellCount(H, "hit")} in ${spellInnings(outs, "scoreless inning")}`;
    return `work${verbEnding} ${spellInnings(outs, H === 0 ? "hitless inning" : "scoreless inning")}`;
  }
  const allowed = joinList([describeRunsAllowed(line), H !== undefined && spellCount(H, "hit")]);
  if (!allowed) return outs ? `work${verbEnding} ${spellInnings(outs)}` : "";
  return `allow${verbEnding} ${allowed}${outs ? ` in ${spellInnings(outs)}` : ""}`;
}

/** "struck out eight and walked one", or "" if the line has neither. */
function describeControl({ stats: { SO, BB } }: RecapLine, verbEnding: "ed" | "ing"): string {
  const strikeouts = SO
    ? `${verbEnding === "ed" ? "struck" : "striking"} out ${spellNumber(SO)}`
    : "";
  if (strikeouts && BB === 0) return `${strikeouts} without a walk`;
  return joinList([strikeouts, BB ? `walk${verbEnding} ${spellNumber(BB)}` : ""]);
}

function joinClauses(...clauses: string[]): string {
  return clauses.filter(Boolean).join(", ");
}

/** A pitcher's line around `credit` ("for the win"), led by the strikeouts where they stand out. */
function describeLine(line: RecapLine, credit: string, wording: Wording): string {
  const isIntroduced = wording.hasMentioned(line);
  const name = wording.mentionPlayer(line);
  if ((line.stats.SO ?? 0) >= MIN_NOTABLE_STRIKEOUTS && !isIntroduced) {
    return joinClauses(
      `${name} ${describeControl(line, "ed")} ${credit}`,
      describeOuting(line, "ing"),
    );
  }
  return joinClauses(
    `${name} ${describeOuting(line, "ed")} ${credit}`,
    describeControl(line, "ing"),
  );
}

function describeWin(line: RecapLine, wording: Wording): string {
  const win = line.starter === false ? "the win in relief" : "the win";
  const verb = wording.choosePhrase("win", ["earn", "get", "pick up"]);
  if (describeOuting(line, "ed")) return describeLine(line, `to ${verb} ${win}`, wording);
  return joinClauses(`${wording.mentionPlayer(line)} earned ${win}`, describeControl(line, "ing"));
}

function describeSave(line: RecapLine, wording: Wording): string {
  const { outs } = line.stats;
  const name = wording.mentionPlayer(line);
  return outs ? `${name} got ${spellCount(outs, "out")} for the save` : `${name} had the save`;
}

function describeLoss(line: RecapLine, wording: Wording): string {
  const outing = describeOuting(line, "ing");
  return joinWords(`${wording.mentionPlayer(line)} took the loss`, outing && `after ${outing}`);
}

export function writePitchingSummary(facts: GameFacts, wording: Wording): string {
  const { winningPitcher, topPitcher, save } = facts.standouts;
  const winner = getWinner(facts.score);
  const decidedKeys = compact([winningPitcher, save]).map(buildPlayerKey);
  const undecidedPitcher =
    topPitcher ??
    listPitchers(facts.lines, winner).find(
      (line) =>
        !decidedKeys.includes(buildPlayerKey(line)) && (line.stats.outs ?? 0) >= MIN_NOTABLE_OUTS,
    );
  const losingPitcher =
    winner && facts.lines.find(({ decision, side }) => decision === "L" && side !== winner);
  return joinSentences(
    undecidedPitcher &&
      describeLine(undecidedPitcher, `for ${facts.teams[undecidedPitcher.side].name}`, wording),
    winningPitcher && describeWin(winningPitcher, wording),
    save && describeSave(save, wording),
    losingPitcher && describeLoss(losingPitcher, wording),
  );
}
