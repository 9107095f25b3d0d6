import { compareText } from "../format/compareText";
import { comparePlayingOrder } from "../games/playingOrder";
import {
  addOutcome,
  calculateWinPercentage,
  EMPTY_RECORD,
  listTeamResults,
  type FinalGame,
  type TeamResult,
} from "../games/results";
import type { HeadToHead, Standing } from "../schemas/standings";
import type { TeamRecord } from "../schemas/teams";

/** The conference id of each team in one season. Independents are null or absent. */
type ConferenceIds = ReadonlyMap<string, string | null>;

export type StandingFigures = Omit<Standing, "season" | "conferenceId">;

type ClassifiedResult = TeamResult & { isConferenceGame: boolean };

function areConferenceMates(game: FinalGame, conferenceIds: ConferenceIds): boolean {
  const homeConferenceId = conferenceIds.get(game.homeId);
  return homeConferenceId != null && homeConferenceId === conferenceIds.get(game.awayId);
}

function countRecord(results: TeamResult[]): TeamRecord {
  return results.reduce((record, { outcome }) => addOutcome(record, outcome), EMPTY_RECORD);
}

function formatStreak(results: TeamResult[]): string {
  const latestOutcome = results.at(-1)?.outcome;
  if (!latestOutcome) return "";
  let length = 1;
  while (results.at(-1 - length)?.outcome === latestOutcome) length++;
  return `${latestOutcome}${length}`;
}

/** Summarizes a team's `results`, which are in playing order. */
export function buildStanding(teamId: string, results: ClassifiedResult[]): StandingFigures {
  const conferenceRecord = countRecord(results.filter((result) => result.isConferenceGame));
  return {
    teamId,
    ...countRecord(results),
    confWins: conferenceRecord.wins,
    confLosses: conferenceRecord.losses,
    confTies: conferenceRecord.ties,
    confPct: calculateWinPercentage(conferenceRecord),
    streak: formatStreak(results),
  };
}

/** One standing for each team in a season's `finals`, which may be in any order. */
export function calculateStandings(
  finals: FinalGame[],
  conferenceIds: ConferenceIds,
): StandingFigures[] {
  const resultsByTeam = new Map<string, ClassifiedResult[]>();
  for (const game of [...finals].sort(comparePlayingOrder)) {
    const isConferenceGame =
      game.conferenceGame ?? (!game.postseason && areConferenceMates(game, conferenceIds));
    for (const result of listTeamResults(game)) {
      const results = resultsByTeam.get(result.teamId) ?? [];
      results.push({ ...result, isConferenceGame });
      resultsByTeam.set(result.teamId, results);
    }
  }
  return [...resultsByTeam].map(([teamId, results]) => buildStanding(teamId, results));
}

/** Each team's record against each conference mate that it has met, in games of any kind. */
export function calculateHeadToHead(
  finals: FinalGame[],
  conferenceIds: ConferenceIds,
): HeadToHead[] {
  const meetings = finals.filter((game) => areConferenceMates(game, conferenceIds));
  const rows = new Map<string, HeadToHead>();
  for (const { teamId, opponentId, outcome } of meetings.flatMap(listTeamResults)) {
    const key = `${teamId} ${opponentId}`;
    rows.set(key, { ...addOutcome(rows.get(key) ?? EMPTY_RECORD, outcome), teamId, opponentId });
  }
  return [...rows.values()];
}

/** Orders by conference percentage, conference wins minus losses, then overall percentage. */
export function compareStandings(first: StandingFigures, second: StandingFigures): number {
  return (
    second.confPct - first.confPct ||
    second.confWins - second.confLosses - (first.confWins - first.confLosses) ||
    calculateWinPercentage(second) - calculateWinPercentage(first) ||
    compareText(first.teamId, second.teamId)
  );
}
