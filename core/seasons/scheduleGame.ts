import { memoize } from "es-toolkit";

import { compareText } from "../format/compareText";
import { DAY_MS } from "../format/durations";
import type { Sport } from "../games/sports";
import type { Game, Stage } from "../schemas/games";
import type { StatedField } from "../schemas/tournament";
import { groupGames, type GameGroup } from "./gameGroups";

/** The fields of a `Game` that inference reads. */
export const SCHEDULE_FIELDS = [
  "date",
  "startTime",
  "gameNumber",
  "homeId",
  "awayId",
  "status",
  "homeRuns",
  "awayRuns",
] as const;

/** A game as its sources and admins state it. A `null` label is unreported. */
export interface ReportedGame extends Pick<Game, "id" | (typeof SCHEDULE_FIELDS)[number]> {
  sourceOrder: number | null;
  venue: string | null;
  reportedStage: Stage | null;
  reportedNeutral: boolean | null;
  reportedConferenceGame: boolean | null;
  reportedPostseason: boolean | null;
}

/** The conference id of each Division I team in one season. An independent's is `null`. */
export type ConferenceIds = ReadonlyMap<string, string | null>;

export interface League {
  sport: Sport;
  conferenceIds: ConferenceIds;
  field?: StatedField;
}

/** A `ReportedGame` with the keys by which the rules group it. */
export interface ScheduleGame extends ReportedGame {
  /** Days since the Unix epoch. */
  day: number;
  /** A week runs from Tuesday to Monday, so a weekend keeps its Monday make-up games. */
  week: number;
  /** True on Tuesday and Wednesday. */
  isMidweek: boolean;
  /** Equal for all games between the same two teams. */
  pairKey: string;
  /** The conference of both teams, or `null` if they share none. */
  conferenceId: string | null;
}

const DAYS_PER_WEEK = 7;
/** The Unix epoch is a Thursday. */
const DAYS_FROM_TUESDAY_TO_EPOCH = 2;
const MIDWEEK_DAY_COUNT = 2;

function getCalendarKeys(date: string) {
  const day = Date.parse(date) / DAY_MS;
  const daysSinceFirstTuesday = day + DAYS_FROM_TUESDAY_TO_EPOCH;
  const week = Math.floor(daysSinceFirstTuesday / DAYS_PER_WEEK);
  return { day, week, isMidweek: daysSinceFirstTuesday - week * DAYS_PER_WEEK < MIDWEEK_DAY_COUNT };
}

function compareReportedOrder(first: ScheduleGame, second: ScheduleGame): number {
  const LAST = Number.MAX_SAFE_INTEGER;
  return (
    first.day - second.day ||
    first.gameNumber - second.gameNumber ||
    compareText(first.startTime, second.startTime) ||
    (first.sourceOrder ?? LAST) - (second.sourceOrder ?? LAST) ||
    compareText(first.homeId, second.homeId) ||
    compareText(first.awayId, second.awayId)
  );
}

/** Keys `games`, and sorts them by date, game number, start time and the source's order. */
export function buildSchedule(games: ReportedGame[], conferenceIds: ConferenceIds): ScheduleGame[] {
  const getCachedCalendarKeys = memoize(getCalendarKeys);
  const schedule = games.map((game): ScheduleGame => {
    const { homeId, awayId } = game;
    const { day, week, isMidweek } = getCachedCalendarKeys(game.date);
    const homeConferenceId = conferenceIds.get(homeId) ?? null;
    const conferenceId = homeConferenceId === conferenceIds.get(awayId) ? homeConferenceId : null;
    const pairKey = homeId < awayId ? `${homeId} ${awayId}` : `${awayId} ${homeId}`;
    // Spreading a database row gives a dictionary-mode object, which halves the speed of the rules.
    return {
      id: game.id,
      date: game.date,
      startTime: game.startTime,
      gameNumber: game.gameNumber,
      sourceOrder: game.sourceOrder,
      homeId,
      awayId,
      status: game.status,
      homeRuns: game.homeRuns,
      awayRuns: game.awayRuns,
      venue: game.venue,
      reportedStage: game.reportedStage,
      reportedNeutral: game.reportedNeutral,
      reportedConferenceGame: game.reportedConferenceGame,
      reportedPostseason: game.reportedPostseason,
      day,
      week,
      isMidweek,
      pairKey,
      conferenceId,
    };
  });
  return schedule.sort(compareReportedOrder);
}

/** A postponed or cancelled game shows what was planned, but takes no place in a series. */
export function isCalledOff({ status }: Pick<Game, "status">): boolean {
  return status === "postponed" || status === "cancelled";
}

/** A number that is equal for the games of one midweek, or of one weekend. */
export function getPeriod({ week, isMidweek }: ScheduleGame): number {
  return 2 * week + (isMidweek ? 0 : 1);
}

/** Groups the games between conference mates by conference, and drops all others. */
export function groupByConference(games: ScheduleGame[]): GameGroup<ScheduleGame>[] {
  const mateGames = games.filter((game) => game.conferenceId !== null);
  return groupGames(mateGames, (game) => game.conferenceId);
}
