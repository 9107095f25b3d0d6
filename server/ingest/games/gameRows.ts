import { pick } from "es-toolkit";

import type { GameFields } from "@chalkline/core/games/updates/trackedGame";

import type { GameRow } from "./tables";

const SOURCE_COLUMNS = [
  "sport",
  "season",
  "date",
  "startTime",
  "gameNumber",
  "homeId",
  "awayId",
  "status",
  "statusNote",
  "homeRuns",
  "awayRuns",
  "inning",
  "half",
  "balls",
  "strikes",
  "scheduledInnings",
  "network",
  "sourceOrder",
  "venue",
  "batter",
  "pitcher",
  "lineScore",
] as const;

export function readGameFields(row: GameRow): GameFields {
  return {
    ...pick(row, SOURCE_COLUMNS),
    outs: row.reportedOuts,
    bases: row.reportedBases,
    stage: row.reportedStage,
    neutral: row.reportedNeutral,
    conferenceGame: row.reportedConferenceGame,
    postseason: row.reportedPostseason,
  };
}

/**
 * Converts `fields` to columns. A reported label is served at once. An unreported one keeps its
 * value in `storedRow`, which the season's recalculation infers.
 */
export function buildGameColumns(
  { stage, neutral, conferenceGame, postseason, ...sourceColumns }: GameFields,
  storedRow: GameRow | undefined,
) {
  return {
    ...sourceColumns,
    reportedOuts: sourceColumns.outs,
    reportedBases: sourceColumns.bases,
    reportedStage: stage,
    reportedNeutral: neutral,
    reportedConferenceGame: conferenceGame,
    reportedPostseason: postseason,
    stage: stage ?? storedRow?.stage ?? "regular",
    neutral: neutral ?? storedRow?.neutral ?? false,
    conferenceGame: conferenceGame ?? storedRow?.conferenceGame ?? null,
    postseason: postseason ?? storedRow?.postseason ?? false,
  };
}
