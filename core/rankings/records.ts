import { memoize } from "es-toolkit";

import { addOutcome, EMPTY_RECORD, listTeamResults, type GameResult } from "../games/results";
import type { RecordDifference, TeamRecord } from "../schemas/teams";

/** A team's wins and losses as the NCAA counts them. Its table leaves out ties. */
export interface OfficialRecord {
  teamId: string;
  throughDate: string;
  wins: number;
  losses: number;
}

/** Adds the result of `game` to both of its teams' entries in `records`. */
export function addFinal(records: Map<string, TeamRecord>, game: GameResult): void {
  for (const { teamId, outcome } of listTeamResults(game)) {
    records.set(teamId, addOutcome(records.get(teamId) ?? EMPTY_RECORD, outcome));
  }
}

export function countRecords(finals: GameResult[], throughDate: string): Map<string, TeamRecord> {
  const records = new Map<string, TeamRecord>();
  for (const game of finals) if (game.date <= throughDate) addFinal(records, game);
  return records;
}

/** Finds the teams whose official record differs from what `finals` give, by team id. */
export function findRecordDifferences(
  finals: GameResult[],
  officialRecords: OfficialRecord[],
): Map<string, RecordDifference> {
  const countCachedRecords = memoize((throughDate: string) => countRecords(finals, throughDate));
  const differences = new Map<string, RecordDifference>();
  for (const { teamId, throughDate, wins, losses } of officialRecords) {
    const counted = countCachedRecords(throughDate).get(teamId) ?? EMPTY_RECORD;
    if (wins === counted.wins && losses === counted.losses) continue;
    const official = { wins, losses, ties: counted.ties };
    differences.set(teamId, { teamId, throughDate, official, counted });
  }
  return differences;
}

/** Replaces the part of `record` that the official record covers. Later finals stay added to it. */
export function applyOfficialRecord(
  record: TeamRecord,
  difference: RecordDifference | undefined,
): TeamRecord {
  if (!difference) return record;
  const { official, counted } = difference;
  return {
    wins: record.wins - counted.wins + official.wins,
    losses: record.losses - counted.losses + official.losses,
    ties: record.ties,
  };
}

/** A team's record on `date`, given what its finals add up to. A later official record says nothing of it. */
export function getRecordOnDate(
  record: TeamRecord,
  difference: RecordDifference | undefined,
  date: string,
): TeamRecord {
  return difference && date >= difference.throughDate
    ? applyOfficialRecord(record, difference)
    : record;
}
