import { maxBy } from "es-toolkit";

import type { GameFacts } from "../facts/gameFacts";
import { isHit, type ScoringAction } from "../facts/scoringCause";
import { countHalfInningRuns, listHalfInningEvents, type ScoringEvent } from "../facts/scoring";
import { addArticle, addPossessive, spellCount, spellNumber, spellOrdinal } from "./grammar";
import type { Wording } from "./wording";

const MIN_BIG_INNING_RUNS = 3;

/** "RBI single", "two-run homer", "grand slam", "wild pitch" */
function describeAction(action: ScoringAction, runs: number): string {
  if (action === "homer" && runs === 4) return "grand slam";
  if (runs > 1) return `${spellNumber(runs)}-run ${action}`;
  if (action === "homer") return "solo homer";
  if (action === "walk" || action === "hit-by-pitch") return `bases-loaded ${action}`;
  return isHit(action) || action === "groundout" ? `RBI ${action}` : action;
}

/** "Sam Doe's RBI single", "a wild pitch", or "" where the cause is unknown. */
export function describePlay(event: ScoringEvent, wording: Wording): string {
  const { cause, runs } = event;
  if (!cause) return "";
  wording.lastDescribedEvent = event;
  const action = describeAction(cause.action, runs);
  if (!cause.batter) return addArticle(action);
  return `${addPossessive(wording.mentionPlayer(cause.batter))} ${action}`;
}

/** "on Sam Doe's RBI single", "on a wild pitch", or "" where the cause is unknown. */
export function describeCause(event: ScoringEvent, wording: Wording): string {
  if (!event.cause) return "";
  wording.lastDescribedEvent = event;
  const { action, batter } = event.cause;
  if (event.runs > 1 && !isHit(action)) {
    return `when ${spellCount(event.runs, "run")} scored on ${addArticle(action)}`;
  }
  return action === "hit-by-pitch" && batter
    ? `when ${wording.mentionPlayer(batter)} was hit by a pitch with the bases loaded`
    : `on ${describePlay(event, wording)}`;
}

/**
 * "in the sixth on Sam Doe's RBI single" or, for part of a larger rally, "with a five-run sixth
 * that included Al Roe's grand slam". `previous` is the event that the sentence has just named.
 */
export function describeRally(
  events: ScoringEvent[],
  event: ScoringEvent,
  wording: Wording,
  previous?: ScoringEvent,
): string {
  const isSameInning = previous?.inning === event.inning;
  const inning = isSameInning ? "bottom half" : spellOrdinal(event.inning);
  const runs = countHalfInningRuns(events, event);
  if (event.cause && event.runs === runs)
    return `in the ${inning} ${describeCause(event, wording)}`;
  if (event.cause && runs < MIN_BIG_INNING_RUNS && !isSameInning) {
    return `${describeCause(event, wording)} in a two-run ${inning}`;
  }
  if (runs < MIN_BIG_INNING_RUNS || isSameInning) {
    return `with ${runs === 1 ? "a run" : spellCount(runs, "run")} in the ${inning}`;
  }

  const rally = `with ${addArticle(spellNumber(runs))}-run ${inning}`;
  const plays = listHalfInningEvents(events, event);
  const keyPlay = maxBy(
    plays.filter((play) => play.cause?.batter && play.runs > 1),
    (play) => play.runs,
  );
  if (!keyPlay) return rally;
  return `${rally} ${keyPlay === plays.at(-1) ? "capped by" : "that included"} ${describePlay(keyPlay, wording)}`;
}

/** "in 11 innings", or "" for a game of the scheduled or an unknown length. */
export function describeGameLength({ inningCount, scheduledInnings }: GameFacts): string {
  const isUnusual = inningCount !== null && inningCount !== scheduledInnings;
  return isUnusual ? `in ${spellCount(inningCount, "inning")}` : "";
}
