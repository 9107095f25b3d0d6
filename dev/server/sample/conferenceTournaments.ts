import { orderBy } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import {
  calculateWinPercentage,
  EMPTY_RECORD,
  type FinalGame,
} from "@chalkline/core/games/results";
import { countRecords } from "@chalkline/core/rankings/records";

import { getCyclicItem } from "../simulator/random";
import { buildStartTime } from "./calendar";
import type { League } from "./league";
import { groupByConference } from "./pairings";
import { buildCurrentSnapshot, planGame, type PlannedGame } from "./plannedGame";
import type { SampleTeam } from "./teams";

const TEAM_COUNT = 6;
const ROUND_COUNT = 3;
const START_HOURS = [14, 18];

/** Plays single elimination among `seededTeams`, of which the first two have a bye. */
function playConferenceTournament(league: League, seededTeams: SampleTeam[]): PlannedGame[] {
  const games: PlannedGame[] = [];
  const getSeed = (seed: number) => getCyclicItem(seededTeams, seed - 1);

  /** Adds the game to `games`, and returns its winner. */
  function playGame(round: number, home: SampleTeam, away: SampleTeam): SampleTeam {
    const date = addDays(league.conferenceFinalDate, round - ROUND_COUNT);
    const startTime = buildStartTime(league, date, 60 * getCyclicItem(START_HOURS, games.length));
    const slot = { label: "conference-tournament", date, startTime, rotationIndex: round - 1 };
    const game: PlannedGame = {
      ...planGame(league, { home, away }, slot),
      stage: "conference_tournament",
      conferenceGame: false,
      venue: "Memorial Park",
    };
    games.push(game);
    const { homeRuns, awayRuns } = buildCurrentSnapshot(game, league);
    return Number(homeRuns) > Number(awayRuns) ? home : away;
  }

  const upperWinner = playGame(1, getSeed(4), getSeed(5));
  const lowerWinner = playGame(1, getSeed(3), getSeed(6));
  playGame(3, playGame(2, getSeed(1), upperWinner), playGame(2, getSeed(2), lowerWinner));
  return games;
}

/** Plans each conference's tournament, seeded by the conference games among `finals`. */
export function planConferenceTournaments(league: League, finals: FinalGame[]): PlannedGame[] {
  const conferenceFinals = finals.filter((game) => game.conferenceGame);
  const records = countRecords(conferenceFinals, league.conferenceFinalDate);
  const getWinPercentage = ({ id }: SampleTeam) =>
    calculateWinPercentage(records.get(id) ?? EMPTY_RECORD);
  return groupByConference(orderBy(league.teams, [getWinPercentage], ["desc"]))
    .filter((members) => members.length >= TEAM_COUNT)
    .flatMap((members) => playConferenceTournament(league, members));
}
