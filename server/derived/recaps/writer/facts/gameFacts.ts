import { mapValues } from "es-toolkit";

import type { Side } from "@chalkline/core/schemas/games";

import type { RecapInput } from "../recapInput";
import { getWinner, selectStandouts, type StandoutLines } from "../standouts";
import { dropImpossibleStats, findInningCount, findTeamHits } from "./boxTotals";
import { listScoringEvents, type ScoringEvent } from "./scoring";

/** What is known of any final, tied or not. `null` means that the data does not establish it. */
export interface GameFacts extends RecapInput {
  standouts: StandoutLines;
  /** Empty where no source adds up to the final score. */
  events: ScoringEvent[];
  inningCount: number | null;
  hasExtraInnings: boolean;
  hits: Record<Side, number | null>;
}

export function collectGameFacts(input: RecapInput): GameFacts {
  const standouts = selectStandouts(input.lines, getWinner(input.score));
  const inningCount = findInningCount(input);
  return {
    ...input,
    lines: input.lines.map((line) => dropImpossibleStats(line, input.score)),
    standouts: mapValues(standouts, (line) => line && dropImpossibleStats(line, input.score)),
    events: listScoringEvents(input),
    inningCount,
    hasExtraInnings: inningCount !== null && inningCount > input.scheduledInnings,
    hits: { home: findTeamHits(input, "home"), away: findTeamHits(input, "away") },
  };
}
