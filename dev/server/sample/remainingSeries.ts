import { addDays } from "@chalkline/core/format/dates";

import { simulateGame } from "../simulator/simulateGame";
import { buildSpreadStartTime, findLatestWeekday, FUTURE_DAY_COUNT } from "./calendar";
import type { League } from "./league";
import { pairAcrossConferences, pairWithinConferences } from "./pairings";
import type { PlannedGame } from "./plannedGame";
import { planSeries, SERIES_GAME_COUNT } from "./schedule";
import type { SampleTeam } from "./teams";

/** The share of a day between the two games of a doubleheader. */
const DOUBLEHEADER_DAY_SHARE = 0.1;

/** Returns `game` with the first seed for which one run decides it. */
function reseedAsCloseGame(game: PlannedGame): PlannedGame {
  for (let attempt = 0; ; attempt++) {
    const candidate = { ...game, seed: `${game.seed}:${attempt}` };
    const { homeRuns, awayRuns } = simulateGame(candidate);
    if (Math.abs(Number(homeRuns) - Number(awayRuns)) === 1) return candidate;
  }
}

/** Each series has a game today, and their start times are spread so that one is always live. */
function planCurrentSeries(league: League, teams: SampleTeam[]): PlannedGame[] {
  const pairings = pairWithinConferences(teams, `${league.season}:current`, 0);
  return pairings.flatMap((pairing, pairingIndex) => {
    const firstDate = addDays(league.today, -(pairingIndex % SERIES_GAME_COUNT));
    const coverage = pairingIndex % 4 === 1 ? "nationalFeed" : "full";
    const isCloseToday = pairingIndex % 2 === 0;

    const games = planSeries(league, pairing, { label: "current", firstDate, pairingIndex });
    return games.map((game): PlannedGame => {
      if (game.date !== league.today) return { ...game, coverage };
      const delayShare = game.gameNumber === 2 ? DOUBLEHEADER_DAY_SHARE : 0;
      const startTime = buildSpreadStartTime(league, pairingIndex / pairings.length + delayShare);
      return { ...(isCloseToday ? reseedAsCloseGame(game) : game), coverage, startTime };
    });
  });
}

function planNextSeries(league: League, teams: SampleTeam[]): PlannedGame[] {
  const lastDate = findLatestWeekday(addDays(league.today, FUTURE_DAY_COUNT), "sunday");
  const firstDate = addDays(lastDate, 1 - SERIES_GAME_COUNT);
  return pairAcrossConferences(teams, `${league.season}:next`).flatMap((pairing, pairingIndex) =>
    planSeries(league, pairing, { label: "next", firstDate, pairingIndex }),
  );
}

/**
 * Plans a series in progress and one to come for `teams`, which are outside the national field.
 * Real seasons end earlier; this one shows the regular season and the tournament on the same day.
 */
export function planRemainingSeries(league: League, teams: SampleTeam[]): PlannedGame[] {
  return [...planCurrentSeries(league, teams), ...planNextSeries(league, teams)];
}
