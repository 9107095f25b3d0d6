import type { GameSnapshot } from "@chalkline/core/schemas/feed";
import type { PlayUpdate } from "@chalkline/core/schemas/plays";
import type { Half, Side } from "@chalkline/core/schemas/games";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";

import { createRandom, getCyclicItem, pickItem, shuffleItems, type Random } from "./random";
import { getRoster, LINEUP_POSITIONS, type SimulatedPlayer } from "./rosters";
import { createBatter, createPitcher, type Batter, type Pitcher } from "./participants";

type ScheduleField =
  "season" | "startTime" | "gameNumber" | "neutral" | "conferenceGame" | "postseason" | "venue";

/** A game to simulate. `home` and `away` are slugs. */
export interface Matchup
  extends
    Pick<GameSnapshot, "sourceId" | "sport" | "date" | "home" | "away">,
    Pick<GameSnapshot, ScheduleField> {
  /** How much stronger the home team is, from -1 to 1. Defaults to 0. */
  homeAdvantage?: number;
  /** Seeds everything that happens. Defaults to `sourceId`. */
  seed?: string;
  /** The index of both starting pitchers in their rotations. Defaults to a random one for each. */
  rotationIndex?: number;
}

export interface Runner {
  batter: Batter;
  /** The pitcher who is charged if this runner scores. */
  pitcher: Pitcher;
  isEarned: boolean;
}

export interface TeamState {
  side: Side;
  skill: number;
  lineup: Batter[];
  /** In box score order: each substitute follows the starter. */
  batters: Batter[];
  bench: SimulatedPlayer[];
  /** The pinch hitters and runners since the team last fielded. */
  pendingSubstitutions: { starter: Batter; substitute: Batter }[];
  plateAppearanceCount: number;
  /** In order of appearance. */
  pitchers: Pitcher[];
  bullpen: SimulatedPlayer[];
  runs: number;
  inningRuns: number[];
}

export interface GameState {
  sport: Sport;
  random: Random;
  /** Decides substitutions and mound visits, so that they do not change the pitches. */
  coachRandom: Random;
  home: TeamState;
  away: TeamState;
  inning: number;
  half: Half;
  outs: number;
  balls: number;
  strikes: number;
  /** The pitches to the current batter in scorer's notation, as in "BKF". */
  pitchSequence: string;
  /** The runners on first, second and third base. */
  bases: (Runner | null)[];
  plays: PlayUpdate[];
  /** The pitchers of record since the last time that a team took the lead. */
  pitchersOfRecord: { winner: Pitcher; loser: Pitcher } | null;
  isFinal: boolean;
}

const ROTATION_SIZES: Record<Sport, number> = { baseball: 3, softball: 2 };
const BACKUP_START_PROBABILITY = 0.35;

function createTeamState(matchup: Matchup, side: Side, random: Random): TeamState {
  const { sport, season = getSeasonOfDate(matchup.date), homeAdvantage = 0 } = matchup;
  const roster = getRoster(sport, matchup[side], season);
  const listPlayers = (position: string) => roster.filter((player) => player.position === position);

  const lineup = LINEUP_POSITIONS[sport].map((position) => {
    const depthIndex = random() < BACKUP_START_PROBABILITY ? 1 : 0;
    return createBatter(getCyclicItem(listPlayers(position), depthIndex));
  });
  const staff = listPlayers("P");
  const rotation = staff.slice(0, ROTATION_SIZES[sport]);
  const starter =
    matchup.rotationIndex === undefined
      ? pickItem(random, rotation)
      : getCyclicItem(rotation, matchup.rotationIndex);

  return {
    side,
    skill: (side === "home" ? homeAdvantage : -homeAdvantage) / 2,
    lineup,
    batters: [...lineup],
    bench: roster.filter((player) => !lineup.some((batter) => batter.player === player)),
    pendingSubstitutions: [],
    plateAppearanceCount: 0,
    pitchers: [createPitcher(starter, { pitchLimit: 80 + random() * 30, leadOnEntry: 0 })],
    bullpen: shuffleItems(random, staff.slice(ROTATION_SIZES[sport])),
    runs: 0,
    inningRuns: side === "away" ? [0] : [],
  };
}

export function createGameState(matchup: Matchup): GameState {
  const { seed = matchup.sourceId } = matchup;
  const random = createRandom(seed);
  return {
    sport: matchup.sport,
    random,
    coachRandom: createRandom(`coach:${seed}`),
    home: createTeamState(matchup, "home", random),
    away: createTeamState(matchup, "away", random),
    inning: 1,
    half: "top",
    outs: 0,
    balls: 0,
    strikes: 0,
    pitchSequence: "",
    bases: [null, null, null],
    plays: [],
    pitchersOfRecord: null,
    isFinal: false,
  };
}

export function getOffense(game: GameState): TeamState {
  return game.half === "top" ? game.away : game.home;
}

export function getDefense(game: GameState): TeamState {
  return game.half === "top" ? game.home : game.away;
}

export function getCurrentBatter(game: GameState): Batter {
  const { lineup, plateAppearanceCount } = getOffense(game);
  return getCyclicItem(lineup, plateAppearanceCount);
}

export function getLatestPitcher(team: TeamState): Pitcher {
  return getCyclicItem(team.pitchers, -1);
}

export function getCurrentPitcher(game: GameState): Pitcher {
  return getLatestPitcher(getDefense(game));
}

/** Returns the factor, around 1, by which outcomes that favour the current batter are weighted. */
export function getBatterAdvantage(game: GameState): number {
  const batterSkill = getCurrentBatter(game).player.skill + getOffense(game).skill;
  const pitcherSkill = getCurrentPitcher(game).player.skill + getDefense(game).skill;
  return 1 + 0.25 * (batterSkill - pitcherSkill);
}

export function appendPlay(game: GameState, clauses: string[]): void {
  game.plays.push({
    seq: game.plays.length + 1,
    inning: game.inning,
    half: game.half,
    text: `${clauses.join("; ")}.`,
    homeRuns: game.home.runs,
    awayRuns: game.away.runs,
  });
}
