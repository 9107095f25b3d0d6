import type { Decision } from "../../schemas/stats";
import { findDecisions } from "../pitchers/decisions";
import type { FilledLine, Player, PlayEvent, ReportedGame } from "../types";

/** Adds the decisions of a final that its box score lacks. */
export function fillDecisions(
  playerByLine: Map<FilledLine, Player>,
  game: ReportedGame,
  events: PlayEvent[],
): void {
  const homeLead = (game.homeRuns ?? 0) - (game.awayRuns ?? 0);
  if (game.status !== "final" || homeLead === 0) return;
  const decisions = findDecisions(game.sport, events, homeLead > 0 ? "home" : "away");
  const isReported = (decision: Decision) =>
    game.box.some((line) => line.type === "pitch" && line.decision === decision);
  // A source that names the winner would have named a save too.
  const openDecisions = (["W", "L", "S"] as const).filter(
    (decision) => !isReported(decision) && !(decision === "S" && isReported("W")),
  );

  const lines = [...playerByLine.keys()].reverse();
  for (const decision of openDecisions) {
    const line = lines.find(
      (other) => other.type === "pitch" && playerByLine.get(other) === decisions[decision],
    );
    if (line?.type !== "pitch" || line.decision) continue;
    line.decision = decision;
    line.countedKeys = [...line.countedKeys, "decision"];
  }
}
