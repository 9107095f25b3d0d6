import type { Base, BattedBall, PlayResult } from "../playDetails";
import { definePhrase, type Clause, type Phrase } from "./clause";

const BATTED_BALLS: Record<string, BattedBall> = {
  grounded: "ground",
  grounds: "ground",
  bunts: "ground",
  flied: "fly",
  flies: "fly",
  lined: "line",
  lines: "line",
  popped: "pop",
  pops: "pop",
  fouled: "foul",
  fouls: "foul",
};
const BATTED_BALL_VERBS = Object.keys(BATTED_BALLS).join(" ");

/** The first result stands: "struck out, grounded out to c" is a strikeout. */
function setResult(clause: Clause, result: PlayResult, resultBase: Base | null): void {
  if (clause.result) return;
  clause.result = result;
  clause.resultBase = resultBase;
}

function setBattedOut(clause: Clause, battedBall: BattedBall | undefined): void {
  if (!clause.result) clause.battedBall = battedBall ?? null;
  setResult(clause, "out", null);
}

function applyBattedOut(clause: Clause, match: RegExpExecArray): void {
  // In "singled, grounded out to 2b unassisted", the batter was put out after reaching base.
  if (clause.resultBase) clause.steps.push({ base: null, isOut: true, cause: null, fielders: [] });
  setBattedOut(clause, BATTED_BALLS[match[1] ?? ""]);
}

/** The phrases that can follow a batter's name. "Reached" is among the runner's phrases. */
export const BATTER_VERB_PHRASES: Phrase[] = [
  definePhrase("singled singles", "\\w+", (clause) => setResult(clause, "single", 1)),
  definePhrase("doubled doubles", "\\w+(?! off)", (clause) => setResult(clause, "double", 2)),
  definePhrase("tripled triples", "\\w+", (clause) => setResult(clause, "triple", 3)),
  definePhrase("homered homers", "\\w+", (clause) => setResult(clause, "home_run", 4)),
  definePhrase(
    "walked walks intentionally was",
    "(?:was )?(intentionally )?walk(?:ed|s)( intentionally)?",
    (clause, match) => {
      setResult(clause, "walk", 1);
      clause.isIntentionalWalk = Boolean(match[1] ?? match[2]);
    },
  ),
  definePhrase("hit was is", "(?:was |is )?hit by (?:a )?pitch", (clause) =>
    setResult(clause, "hit_by_pitch", 1),
  ),
  definePhrase("struck strikes", "\\w+ out(?: (swinging|looking))?", (clause, match) => {
    setResult(clause, "strikeout", null);
    clause.strikeoutKind = (match[1] as Clause["strikeoutKind"] | undefined) ?? null;
  }),
  definePhrase(BATTED_BALL_VERBS, "(\\w+) (?:out|up)", applyBattedOut),
  definePhrase(
    `${BATTED_BALL_VERBS} hit`,
    "(\\w+) into (?:a )?(double|triple) play",
    (clause, match) => {
      setBattedOut(clause, BATTED_BALLS[match[1] ?? ""]);
      clause.statedOutCount = match[2] === "double" ? 2 : 3;
    },
  ),
  definePhrase("infield", "infield fly", (clause) => setBattedOut(clause, "infield_fly")),
  definePhrase("out", "out on batter's interference", (clause) => setResult(clause, "out", null)),
  definePhrase(
    "sacrifice hit laid",
    "(?:hit a |laid down a )?sacrifice (fly|bunt)",
    (clause, match) => {
      if (clause.steps.length === 0) setBattedOut(clause, match[1] === "fly" ? "fly" : "ground");
      clause.sacrifice = match[1] === "fly" ? "fly" : "bunt";
    },
  ),
];

export const BATTER_DETAIL_PHRASES: Phrase[] = [
  definePhrase("RBI 1 2 3 4 1RBI 2RBI 3RBI 4RBI", "(?:(\\d) ?)?RBIs?", (clause, match) => {
    clause.rbi = Number(match[1] ?? 1);
  }),
  definePhrase("(0 (1 (2 (3 (4", "\\((\\d)-(\\d) ?([A-Z]*)\\)", (clause, match) => {
    clause.count = { balls: Number(match[1]), strikes: Number(match[2]) };
    clause.pitchSequence = match[3] || null;
  }),
  definePhrase("SF", "SF", (clause) => {
    clause.sacrifice = "fly";
  }),
  definePhrase("SAC", "SAC", (clause) => {
    const isInAir = clause.battedBall !== null && clause.battedBall !== "ground";
    clause.sacrifice ??= isInAir && !clause.isBunt ? "fly" : "bunt";
  }),
  definePhrase("bunt", "bunt", (clause) => {
    clause.isBunt = true;
  }),
  definePhrase("ground", "ground.rule(?: double)?", (clause) => {
    clause.isGroundRuleDouble = true;
  }),
  definePhrase("inside", "inside the park", (clause) => {
    clause.isInsideThePark = true;
  }),
  definePhrase("walk grand", "walk off|grand slam"),
];
