import { chunk, groupBy, partition } from "es-toolkit";

import { createRandom, getCyclicItem, shuffleItems } from "../simulator/random";
import { buildStartTime, getDayIndex, getMidnight } from "./calendar";
import type { League } from "./league";
import { planGame, type Pairing, type PlannedGame } from "./plannedGame";

/** Opponents change every three days, like a weekend series. */
export const SERIES_DAY_COUNT = 3;

const USUAL_START_MINUTES = [13 * 60, 14 * 60, 16 * 60, 18 * 60, 18 * 60 + 30, 19 * 60];
const DOUBLEHEADER_GAP_MINUTES = 150;

/** Pairs the teams within their conferences, except in every third series. */
function listPairings({ sport, teams }: League, seriesIndex: number): Pairing[] {
  const random = createRandom(`series:${sport}:${seriesIndex}`);
  const isConferenceSeries = seriesIndex % 3 !== 0;
  const pools = groupBy(shuffleItems(random, teams), (team) =>
    isConferenceSeries ? (team.conferenceName ?? "") : "",
  );
  const groups = Object.values(pools).flatMap((pool) => chunk(pool, 2));
  const [pairs, unpaired] = partition(groups, (group) => group.length === 2);
  return shuffleItems(random, [...pairs, ...chunk(unpaired.flat(), 2)]).flatMap(([home, away]) =>
    home && away ? [{ home, away }] : [],
  );
}

/** Spreads start times over the day and an hour on each side, so that some game is always live. */
function getRoundTheClockMinute(index: number, pairingCount: number): number {
  return -60 + (index * 26 * 60) / pairingCount;
}

/**
 * Plans the games of `date`. Every team plays today. On other dates a third of them do, which
 * keeps the first start short, along with any game whose source id is in `storedSourceIds`.
 */
export function planRegularGames(
  league: League,
  date: string,
  storedSourceIds: ReadonlySet<string>,
): PlannedGame[] {
  const dayIndex = getDayIndex(date);
  const midnight = getMidnight(date, league.timeZone);
  const isToday = date === league.today;
  const pairings = listPairings(league, Math.floor(dayIndex / SERIES_DAY_COUNT));

  return pairings.flatMap((pairing, index) => {
    const isDoubleheader = index % 30 === 1;
    const hasStartTime = index % 50 !== 2;
    const isPostponed = index % 80 === 3 && date <= league.today;
    const startMinute = isToday
      ? getRoundTheClockMinute(index, pairings.length)
      : getCyclicItem(USUAL_START_MINUTES, Math.floor(index / SERIES_DAY_COUNT));

    const games = (isDoubleheader ? [1, 2] : [1]).map((gameNumber) => {
      const minute = startMinute + (gameNumber - 1) * DOUBLEHEADER_GAP_MINUTES;
      const startTime = hasStartTime ? buildStartTime(midnight, minute) : null;
      return { ...planGame(league, pairing, { date, gameNumber, startTime }), isPostponed };
    });
    const isGameDay = isToday || (index + dayIndex) % SERIES_DAY_COUNT === 0;
    return games.filter((game) => isGameDay || storedSourceIds.has(game.sourceId));
  });
}
