import { omit } from "es-toolkit";

import { EMPTY_RECORD } from "@chalkline/core/games/results";
import type { RankingList } from "@chalkline/core/schemas/rankings";
import type { TeamRecord } from "@chalkline/core/schemas/teams";

import type { SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";
import { selectStandings } from "../standings/queries";
import { findRecordsOnDate } from "../standings/recordsOnDate";
import type { RankingRow } from "./tables";

async function findCurrentRecords(
  database: Database,
  scope: SportSeason,
): Promise<Map<string, TeamRecord>> {
  const standings = await selectStandings(database, scope).execute();
  return new Map(
    standings.map(({ teamId, wins, losses, ties }) => [teamId, { wins, losses, ties }]),
  );
}

/** Adds records to the `rows` of one week: those of a poll's date, or the current ones. */
export async function loadRankingList(
  database: Database,
  defaultSeason: number,
  rows: RankingRow[],
): Promise<RankingList> {
  if (!rows[0]) {
    return {
      season: defaultSeason,
      date: null,
      pollName: null,
      hasPreviousWeek: false,
      rankings: [],
    };
  }
  const { sport, system, season, date, pollName } = rows[0];
  const teamIds = rows.map((row) => row.teamId);
  const records =
    system === "poll"
      ? await findRecordsOnDate(database, { sport, season }, teamIds, date)
      : await findCurrentRecords(database, { sport, season });
  return {
    season,
    date,
    pollName,
    hasPreviousWeek: rows.some((row) => row.prevRank !== null),
    rankings: rows.map((row) => ({
      ...omit(row, ["season", "pollName"]),
      record: records.get(row.teamId) ?? EMPTY_RECORD,
    })),
  };
}
