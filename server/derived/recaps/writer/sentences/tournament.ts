import { WORLD_SERIES_CITIES, WORLD_SERIES_NAMES } from "@chalkline/core/tournaments/names";

import type { WinFacts } from "../facts/winFacts";
import type { RecapInput, TournamentResult } from "../recapInput";
import { addPossessive } from "./grammar";
import type { Wording } from "./wording";

export interface PrizePhrases {
  /** What the winner did: "won the Athens Regional". */
  feat: string;
  /** What follows the score in the opening, and in the headline. */
  openingEnd: string;
  headlineEnd: string;
}

/** "in the Athens Regional", "in Game 2 of the Auburn Super Regional" */
export function describeRound({ series, stage }: RecapInput, { event }: TournamentResult): string {
  if (!series) return `in the ${event}`;
  return `in Game ${series.gameNumber} of the ${event}${stage === "world_series" ? " finals" : ""}`;
}

/** Returns `null` if the game clinched nothing. */
export function describePrize(input: RecapInput): PrizePhrases | null {
  const { tournament } = input;
  if (!tournament?.prize) return null;
  const { event, prize } = tournament;
  switch (prize) {
    case "conference_title":
      return {
        feat: `won the ${event}`,
        openingEnd: "for the championship",
        headlineEnd: `for ${event} title`,
      };
    case "super_regional":
      return {
        feat: `won the ${event}`,
        openingEnd: "to reach the super regionals",
        headlineEnd: `to win ${event}`,
      };
    case "world_series":
      return {
        feat: `reached the ${WORLD_SERIES_NAMES[input.sport]}`,
        openingEnd: describeRound(input, tournament),
        headlineEnd: `to reach ${WORLD_SERIES_CITIES[input.sport]}`,
      };
    case "finals":
      return {
        feat: `reached the ${event} finals`,
        openingEnd: "",
        headlineEnd: "to reach World Series finals",
      };
    case "national_title":
      return {
        feat: `won the ${input.season} national championship`,
        openingEnd:
          input.series?.gameNumber === 2
            ? `to sweep the ${event} finals`
            : describeRound(input, tournament),
        headlineEnd: "to win national title",
      };
  }
}

/** What a tournament game that clinched nothing did to either team. */
export function describeSurvival(facts: WinFacts, wording: Wording): string | null {
  const { tournament, winner, loser } = facts;
  if (!tournament) return null;
  if (tournament.isLoserEliminated) {
    const { name } = facts.teams[loser];
    const ending =
      facts.stage === "conference_tournament"
        ? `eliminated ${name}`
        : `ended ${addPossessive(wording.getNickname(loser))} season`;
    return tournament.hasWinnerSurvived
      ? `${wording.getNickname(winner)} stayed alive and ${ending}`
      : `the loss ${ending}`;
  }
  if (tournament.isDeciderForced) return `${wording.getNickname(winner)} forced a deciding game`;
  if (tournament.hasWinnerSurvived) return `${wording.getNickname(winner)} avoided elimination`;
  if (facts.series?.gameNumber !== 1) return null;
  const goal =
    facts.stage === "world_series" ? "the national title" : WORLD_SERIES_CITIES[facts.sport];
  return `${wording.getNickname(winner)} moved within one win of ${goal}`;
}
