import { compareText } from "../format/compareText";
import { getOutcome, type GameResult, type Outcome } from "../games/results";
import type { Game } from "../schemas/games";

/** A final between two of a season's `teamIds`. At a neutral site either team is the host. */
export type RpiResult = [
  hostIndex: number,
  visitorIndex: number,
  hostOutcome: Outcome,
  isNeutral: boolean,
];

/** All that the RPI reads of a season, compact enough to load and rate within one request. */
export interface RpiSeason {
  teamIds: string[];
  /** Each date with results, oldest first. */
  days: { date: string; results: RpiResult[] }[];
}

type SitedFinal = GameResult & Pick<Game, "neutral" | "hostBatsFirst">;

/** Keeps the `finals` between two of `teamIds`. They may be in any order. */
export function buildRpiSeason(finals: SitedFinal[], teamIds: string[]): RpiSeason {
  const teamIndexes = new Map(teamIds.map((teamId, index) => [teamId, index]));
  const resultsByDate = new Map<string, RpiResult[]>();
  for (const { date, homeId, awayId, homeRuns, awayRuns, neutral, hostBatsFirst } of finals) {
    const homeIndex = teamIndexes.get(homeId);
    const awayIndex = teamIndexes.get(awayId);
    if (homeIndex === undefined || awayIndex === undefined) continue;
    const results = resultsByDate.get(date) ?? [];
    results.push(
      hostBatsFirst
        ? [awayIndex, homeIndex, getOutcome(awayRuns, homeRuns), neutral]
        : [homeIndex, awayIndex, getOutcome(homeRuns, awayRuns), neutral],
    );
    resultsByDate.set(date, results);
  }
  const days = [...resultsByDate].map(([date, results]) => ({ date, results }));
  return { teamIds, days: days.sort((first, second) => compareText(first.date, second.date)) };
}

export function truncateSeason({ teamIds, days }: RpiSeason, throughDate: string): RpiSeason {
  return { teamIds, days: days.filter(({ date }) => date <= throughDate) };
}

export function appendFinal({ teamIds, days }: RpiSeason, final: SitedFinal): RpiSeason {
  return { teamIds, days: [...days, ...buildRpiSeason([final], teamIds).days] };
}
