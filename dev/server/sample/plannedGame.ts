import { hash } from "node:crypto";

import { clamp } from "es-toolkit";

import type { Sport } from "@chalkline/core/games/sports";
import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import { drawFinalScore } from "../simulator/finalScore";
import type { Matchup } from "../simulator/gameState";
import { reduceToNationalFeed } from "../simulator/nationalFeed";
import { buildScheduledSnapshot, simulateGame } from "../simulator/simulateGame";
import type { Calendar } from "./calendar";
import type { League } from "./league";
import { isConferencePairing, type Pairing } from "./pairings";
import type { SampleTeam } from "./teams";

export const PITCH_INTERVAL_MS = 20_000;

const HOME_FIELD_ADVANTAGE = 0.08;
/** Converts a difference in strength into the simulator's `homeAdvantage`. */
const STRENGTH_WEIGHT = 1.5;
const MIN_STRENGTH_FOR_PLAYS = 0.9;

const STREAMING_NETWORKS: Record<string, string> = {
  SEC: "SEC Network+",
  ACC: "ACCNX",
  "Big Ten": "B1G+",
};

export interface PlannedGame extends Matchup, Pick<GameSnapshot, "stage" | "network"> {
  startTime: string | null;
  isPostponed: boolean;
  /** What the game's source reports. "nationalFeed" is plays with a poor box score. */
  coverage: "score" | "boxWithoutFielding" | "box" | "nationalFeed" | "full";
}

interface GameSlot extends Pick<
  PlannedGame,
  "date" | "startTime" | "gameNumber" | "rotationIndex"
> {
  /** Tells two teams' games apart. It seeds the result, which is therefore the same on any date. */
  label: string;
}

export function buildParkName(sport: Sport, { nickname, name }: SampleTeam): string {
  return `${nickname ?? name} ${sport === "baseball" ? "Ballpark" : "Field"}`;
}

/** Details take most of the time that a game needs to be stored, so stronger teams get more. */
function chooseCoverage(league: League, { home, away }: Pairing): PlannedGame["coverage"] {
  if (!league.isCurrentSeason) return "score";
  if (Math.max(home.strength, away.strength) >= MIN_STRENGTH_FOR_PLAYS) return "full";
  return home.isInMajorConference || away.isInMajorConference ? "box" : "boxWithoutFielding";
}

/** Plans a regular-season game at the home team's park. */
export function planGame(league: League, pairing: Pairing, slot: GameSlot): PlannedGame {
  const { sport, season } = league;
  const { home, away } = pairing;
  const { label, ...schedule } = slot;
  const seed = `${season}:${label}:${away.id}:${home.id}`;
  const strengthAdvantage = STRENGTH_WEIGHT * (home.strength - away.strength);
  return {
    ...schedule,
    sourceId: hash("sha1", seed, "base64url"),
    seed,
    sport,
    season,
    // The sample season runs all year, and a fall game without a stage would be an exhibition.
    stage: "regular",
    conferenceGame: isConferencePairing(pairing),
    home: home.slug,
    away: away.slug,
    venue: buildParkName(sport, home),
    network: STREAMING_NETWORKS[home.conferenceName ?? ""] ?? "ESPN+",
    homeAdvantage: clamp(HOME_FIELD_ADVANTAGE + strengthAdvantage, -1, 1),
    isPostponed: false,
    coverage: chooseCoverage(league, pairing),
  };
}

/** Returns the number of pitches thrown by `now`, which is negative before the game starts. */
function countPitches({ date, startTime }: PlannedGame, { now, today }: Calendar): number {
  if (date < today) return Infinity;
  if (startTime === null) return -1;
  return Math.floor((now.getTime() - Date.parse(startTime)) / PITCH_INTERVAL_MS);
}

export function hasStarted(game: PlannedGame, calendar: Calendar): boolean {
  return countPitches(game, calendar) >= 0;
}

/** Returns the state of a planned game at `calendar.now`. */
export function buildCurrentSnapshot(game: PlannedGame, calendar: Calendar): GameSnapshot {
  const { isPostponed, coverage, ...matchup } = game;
  const scheduled = buildScheduledSnapshot(matchup, calendar.now);
  if (isPostponed) return { ...scheduled, status: "postponed", statusNote: "Rain" };
  const pitchCount = countPitches(game, calendar);
  if (pitchCount < 0) return scheduled;
  if (coverage === "score") return { ...scheduled, status: "final", ...drawFinalScore(matchup) };

  const snapshot = simulateGame(matchup, { pitchCount, updatedAt: calendar.now });
  if (coverage === "full") return snapshot;
  if (coverage === "nationalFeed") return reduceToNationalFeed(snapshot);
  const box = snapshot.box?.filter(({ type }) => coverage === "box" || type !== "field");
  return { ...snapshot, box, plays: undefined };
}
