import type { GameFacts } from "../facts/gameFacts";
import type { ScoringAction } from "../facts/playText";
import type { ScoringEvent } from "../facts/scoring";
import { addArticle, addPossessive, spellCount, spellNumber } from "./grammar";
import type { Wording } from "./wording";

export function isHit(action: ScoringAction): boolean {
  return ["single", "double", "triple", "homer"].includes(action);
}

/** "RBI single", "two-run homer", "grand slam", "wild pitch" */
export function describeAction(action: ScoringAction, runs: number): string {
  if (action === "homer" && runs === 4) return "grand slam";
  if (runs > 1) return `${spellNumber(runs)}-run ${action}`;
  if (action === "homer") return "solo homer";
  if (action === "walk" || action === "hit-by-pitch") return `bases-loaded ${action}`;
  return isHit(action) || action === "groundout" ? `RBI ${action}` : action;
}

/** "on Sam Doe's RBI single", "on a wild pitch", or "" where the cause is unknown. */
export function describeCause({ cause, runs }: ScoringEvent, wording: Wording): string {
  if (!cause) return "";
  const action = describeAction(cause.action, runs);
  if (!cause.batter) return `on ${addArticle(action)}`;
  const name = wording.mentionPlayer(cause.batter);
  return cause.action === "hit-by-pitch"
    ? `when ${name} was hit by a pitch with the bases loaded`
    : `on ${addPossessive(name)} ${action}`;
}

/** "in 11 innings", or "" for a game of the scheduled or an unknown length. */
export function describeGameLength({ inningCount, scheduledInnings }: GameFacts): string {
  const isUnusual = inningCount !== null && inningCount !== scheduledInnings;
  return isUnusual ? `in ${spellCount(inningCount, "inning")}` : "";
}
