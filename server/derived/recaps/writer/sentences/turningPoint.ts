import { minBy } from "es-toolkit";

import { getBattingSide } from "@chalkline/core/plays/halfInnings";
import type { PlayResult } from "@chalkline/core/plays/playDetails";
import { buildPlayerKey } from "@chalkline/core/stats/boxScore";

import type { ScoringEvent } from "../facts/scoring";
import { isHit } from "../facts/scoringCause";
import type { WinFacts } from "../facts/winFacts";
import type { RecapPlay } from "../recapInput";
import { addPossessive, joinWords, spellCount, spellOrdinal } from "./grammar";
import { describePlay } from "./playPhrases";
import type { Wording } from "./wording";

const MAX_LOW_POINT = 0.3;

const RESULT_VERBS: Partial<Record<PlayResult, string>> = {
  single: "singled",
  double: "doubled",
  triple: "tripled",
  walk: "walked",
  hit_by_pitch: "was hit by a pitch",
  error: "reached on an error",
};

const RUNNER_PHRASES = ["", "with a runner on", "with two on", "with the bases loaded"];

function formatPercent(probability: number): string {
  return `${Math.round(probability * 100)}%`;
}

function describeOut({ outsRecorded, result }: RecapPlay): string | undefined {
  if (result === "strikeout") return "struck out";
  if (result !== "out") return undefined;
  return outsRecorded < 2
    ? "was retired"
    : `hit into a ${outsRecorded === 2 ? "double" : "triple"} play`;
}

/** "when Sam Doe struck out with the bases loaded", or `null` for a play that has no plain name. */
function describeScorelessPlay(play: RecapPlay, facts: WinFacts, wording: Wording): string | null {
  const { batter, result, basesBefore } = play;
  const isWinnerBatting = getBattingSide(play.half) === facts.winner;
  const verb = isWinnerBatting ? result && RESULT_VERBS[result] : describeOut(play);
  const line =
    batter && facts.lines.find((other) => buildPlayerKey(other) === buildPlayerKey(batter));
  if (!verb || !line) return null;
  const team =
    !isWinnerBatting && !wording.hasMentioned(line) && addPossessive(facts.teams[facts.loser].name);
  const runners = basesBefore && RUNNER_PHRASES[basesBefore.filter(Boolean).length];
  return joinWords("when", team, wording.mentionPlayer(line), verb, runners);
}

/** "that homer", "Sam Doe's two-run single in the sixth" */
function describeScoringPlay(event: ScoringEvent, { goAhead }: WinFacts, wording: Wording): string {
  const { cause, runs, inning } = event;
  if (event === wording.lastDescribedEvent)
    return `that ${cause && isHit(cause.action) ? cause.action : "play"}`;
  const play = describePlay(event, wording) || `a play that scored ${spellCount(runs, "run")}`;
  return joinWords(play, inning !== goAhead?.inning && `in the ${spellOrdinal(inning)}`);
}

/** For a game that turned on its last play: how near the winner came to losing. */
function describeLowPoint({ plays, winner }: WinFacts, chance: string): string | null {
  const points = plays.flatMap(({ inning, homeWinProbability: probability }) =>
    probability === null
      ? []
      : { inning, probability: winner === "home" ? probability : 1 - probability },
  );
  const low = minBy(points, (point) => point.probability);
  if (!low || low.probability > MAX_LOW_POINT) return null;
  return `${chance} had fallen to ${formatPercent(low.probability)} in the ${spellOrdinal(low.inning)}`;
}

/** The play that did most for the winner's chance. It follows the sentence on the go-ahead run. */
export function describeTurningPoint(facts: WinFacts, wording: Wording): string | null {
  if (!facts.turningPoint) return null;
  const { play, before, after } = facts.turningPoint;
  const chance = `${addPossessive(facts.teams[facts.winner].name)} chance of winning`;
  if (after === 1 && play.runsScored > 0) return describeLowPoint(facts, chance);

  const swing = `${chance} from ${formatPercent(before)} to ${formatPercent(after)}`;
  const event = facts.events.find(
    (candidate) => candidate.play === play && candidate.side === facts.winner,
  );
  if (event)
    return `${describeScoringPlay(event, facts, wording)} was the turning point, raising ${swing}`;

  const description = describeScorelessPlay(play, facts, wording);
  if (!description) return null;
  if (after === 1) return `the game ended ${description}`;
  return `the turning point came in the ${spellOrdinal(play.inning)} ${description}, raising ${swing}`;
}
