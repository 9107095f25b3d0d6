import { range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";

import { getCyclicItem } from "../simulator/random";
import { buildStartTime } from "./calendar";
import type { League } from "./league";
import { pairAcrossConferences, pairWithinConferences, type Pairing } from "./pairings";
import { planGame, type PlannedGame } from "./plannedGame";

export const SERIES_GAME_COUNT = 3;

/** The earliest start on each day of a series, in minutes after midnight. */
const SERIES_START_MINUTES = [17 * 60 + 30, 13 * 60, 12 * 60];
const MIDWEEK_START_MINUTE = 16 * 60;
const START_DELAY_MINUTES = [0, 30, 60, 90];
const DOUBLEHEADER_GAP_MINUTES = 210;
const DAYS_FROM_FRIDAY_TO_TUESDAY = 4;

/** Plans a series. `pairingIndex` decides its start times, and which few series are irregular. */
export function planSeries(
  league: League,
  pairing: Pairing,
  { label, firstDate, pairingIndex }: { label: string; firstDate: string; pairingIndex: number },
): PlannedGame[] {
  const endsInDoubleheader = pairingIndex % 20 === 1;
  const hasUnannouncedStarts = pairingIndex % 10 === 2;
  const endsInRainout = pairingIndex % 50 === 3;

  return range(SERIES_GAME_COUNT).map((gameIndex) => {
    const isLastGame = gameIndex === SERIES_GAME_COUNT - 1;
    const isSecondOfDay = isLastGame && endsInDoubleheader;
    const dayIndex = isSecondOfDay ? gameIndex - 1 : gameIndex;
    const date = addDays(firstDate, dayIndex);
    const startMinute =
      getCyclicItem(SERIES_START_MINUTES, dayIndex) +
      getCyclicItem(START_DELAY_MINUTES, pairingIndex) +
      (isSecondOfDay ? DOUBLEHEADER_GAP_MINUTES : 0);
    const isFuture = date > league.today;
    const game = planGame(league, pairing, {
      label: `${label}-${gameIndex}`,
      date,
      startTime:
        isFuture && hasUnannouncedStarts ? null : buildStartTime(league, date, startMinute),
      gameNumber: isSecondOfDay ? 2 : 1,
      rotationIndex: gameIndex,
    });
    return { ...game, isPostponed: isLastGame && endsInRainout && !isFuture };
  });
}

function planMidweekGames(league: League, label: string, date: string): PlannedGame[] {
  const pairings = pairAcrossConferences(league.teams, `${league.season}:${label}`);
  return pairings.map((pairing, pairingIndex) => {
    const startMinute = MIDWEEK_START_MINUTE + getCyclicItem(START_DELAY_MINUTES, pairingIndex);
    const startTime = buildStartTime(league, date, startMinute);
    return planGame(league, pairing, { label, date, startTime });
  });
}

/** Returns the Friday of a weekend. The conference tournaments follow the last weekend. */
function getWeekendStartDate(league: League, weekendIndex: number): string {
  const sunday = addDays(league.conferenceFinalDate, 7 * (weekendIndex - league.weekends.length));
  return addDays(sunday, 1 - SERIES_GAME_COUNT);
}

/** Plans a series for each of `league.weekends`, and a Tuesday game between two weekends. */
export function planRegularSeason(league: League): PlannedGame[] {
  const { season, teams, weekends } = league;
  return weekends.flatMap((kind, weekendIndex) => {
    const label = `weekend-${weekendIndex}`;
    const firstDate = getWeekendStartDate(league, weekendIndex);
    const pairings =
      kind === "conference"
        ? pairWithinConferences(teams, `${season}:conference`, weekendIndex)
        : pairAcrossConferences(teams, `${season}:${label}`);
    const seriesGames = pairings.flatMap((pairing, pairingIndex) =>
      planSeries(league, pairing, { label, firstDate, pairingIndex }),
    );
    if (weekendIndex === weekends.length - 1) return seriesGames;
    const tuesday = addDays(firstDate, DAYS_FROM_FRIDAY_TO_TUESDAY);
    return [...seriesGames, ...planMidweekGames(league, `midweek-${weekendIndex}`, tuesday)];
  });
}
