import { isFallDate } from "@chalkline/core/games/gameSeason";
import type { Sport } from "@chalkline/core/games/sports";
import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import type { Matchup } from "../simulator/gameState";
import { buildScheduledSnapshot, simulateGame } from "../simulator/simulateGame";
import type { Calendar } from "./calendar";
import type { League } from "./league";
import type { SampleTeam } from "./teams";

export const PITCH_INTERVAL_MS = 20_000;

export interface Pairing {
  home: SampleTeam;
  away: SampleTeam;
}

export interface PlannedGame extends Matchup, Pick<GameSnapshot, "stage"> {
  gameNumber: number;
  startTime: string | null;
  isPostponed: boolean;
}

/** Identifies a game the same way in the plan and in the database. */
export function buildSourceId(game: {
  date: string;
  homeId: string;
  awayId: string;
  gameNumber: number;
}): string {
  return `${game.date}:${game.awayId}:${game.homeId}:${game.gameNumber}`;
}

export function buildParkName(sport: Sport, { nickname, name }: SampleTeam): string {
  return `${nickname ?? name} ${sport === "baseball" ? "Ballpark" : "Field"}`;
}

export function planGame(
  { sport, season }: League,
  { home, away }: Pairing,
  slot: Pick<PlannedGame, "date" | "gameNumber" | "startTime">,
): PlannedGame {
  return {
    ...slot,
    sourceId: buildSourceId({ ...slot, homeId: home.id, awayId: away.id }),
    sport,
    season,
    // The sample season runs all year, and a fall game without a stage would be an exhibition.
    ...(isFallDate(slot.date) && { stage: "regular" }),
    home: home.slug,
    away: away.slug,
    venue: buildParkName(sport, home),
    homeAdvantage: home.strength - away.strength,
    isPostponed: false,
  };
}

/** Returns the state of a planned game at `calendar.now`. */
export function buildCurrentSnapshot(
  { isPostponed, ...matchup }: PlannedGame,
  { now, today }: Calendar,
): GameSnapshot {
  const scheduled = buildScheduledSnapshot(matchup, now);
  if (isPostponed) return { ...scheduled, status: "postponed", statusNote: "Rain" };
  if (matchup.date < today) return simulateGame(matchup, { updatedAt: now });
  if (matchup.startTime === null) return scheduled;

  const elapsedMs = now.getTime() - Date.parse(matchup.startTime);
  const pitchCount = Math.floor(elapsedMs / PITCH_INTERVAL_MS);
  return elapsedMs < 0 ? scheduled : simulateGame(matchup, { pitchCount, updatedAt: now });
}
