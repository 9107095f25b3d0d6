import { compareText } from "../format/compareText";
import { comparePlayingOrder } from "../games/playingOrder";
import {
  addOutcome,
  calculateWinPercentage,
  EMPTY_RECORD,
  listTeamResults,
  type FinalGame,
  type Outcome,
} from "../games/results";
import type { HeadToHead, Standing } from "../schemas/standings";
import type { RecordDifference, TeamRecord } from "../schemas/teams";
import { applyOfficialRecord } from "./records";

export type StandingFigures = Omit<Standing, "season" | "conferenceId">;

interface ClassifiedResult {
  outcome: Outcome;
  isConferenceGame: boolean;
}

function countRecord(results: ClassifiedResult[]): TeamRecord {
  return results.reduce((record, { outcome }) => addOutcome(record, outcome), EMPTY_RECORD);
}

function formatStreak(results: ClassifiedResult[]): string {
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

/**
 * One standing for each team in a season's `finals`, which may be in any order, or in
 * `differences`. An official record corrects only the overall record.
 */
export function calculateStandings(
  finals: FinalGame[],
  differences: ReadonlyMap<string, RecordDifference>,
): StandingFigures[] {
  const resultsByTeam = new Map<string, ClassifiedResult[]>();
  for (const teamId of differences.keys()) resultsByTeam.set(teamId, []);
  for (const game of [...finals].sort(comparePlayingOrder)) {
    for (const { teamId, outcome } of listTeamResults(game)) {
      const results = resultsByTeam.get(teamId) ?? [];
      results.push({ outcome, isConferenceGame: game.conferenceGame === true });
      resultsByTeam.set(teamId, results);
    }
  }
  return [...resultsByTeam].map(([teamId, results]) => {
    const standing = buildStanding(teamId, results);
    return { ...standing, ...applyOfficialRecord(standing, differences.get(teamId)) };
  });
}

/** Each team's record against each opponent that it has met in a conference game. */
export function calculateHeadToHead(finals: FinalGame[]): HeadToHead[] {
  const recordsByTeam = new Map<string, Map<string, TeamRecord>>();
  for (const game of finals.filter(({ conferenceGame }) => conferenceGame)) {
    for (const { teamId, opponentId, outcome } of listTeamResults(game)) {
      const records = recordsByTeam.get(teamId) ?? new Map<string, TeamRecord>();
      records.set(opponentId, addOutcome(records.get(opponentId) ?? EMPTY_RECORD, outcome));
      recordsByTeam.set(teamId, records);
    }
  }
  return [...recordsByTeam].flatMap(([teamId, records]) =>
    [...records].map(([opponentId, record]) => ({ teamId, opponentId, ...record })),
  );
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
