import { pick } from "es-toolkit";

import { isExhibition } from "@chalkline/core/games/gameSeason";
import type { GameFields, ReportedLabels } from "@chalkline/core/games/updates/trackedGame";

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
  "pitchSequence",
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

/** The labels that a recalculation inferred for `row`, and the defaults for the others. */
function readInferredLabels(row: GameRow | undefined): Pick<GameRow, keyof ReportedLabels> {
  return {
    stage: row?.reportedStage === null && row.stage !== "exhibition" ? row.stage : "regular",
    neutral: row?.reportedNeutral === null && row.neutral,
    conferenceGame: row?.reportedConferenceGame === null ? row.conferenceGame : null,
    postseason: row?.reportedPostseason === null && row.postseason,
  };
}

/**
 * Converts `fields` to columns. A reported label is served at once. An unreported one keeps its
 * value in `storedRow`, which the season's recalculation infers.
 */
export function buildGameColumns(
  { stage, neutral, conferenceGame, postseason, ...sourceColumns }: GameFields,
  storedRow: GameRow | undefined,
): Omit<GameRow, "id" | "bracketNodeId" | "updatedAt" | "finalizedAt"> {
  const inferred = readInferredLabels(storedRow);
  return {
    ...sourceColumns,
    reportedOuts: sourceColumns.outs,
    reportedBases: sourceColumns.bases,
    reportedStage: stage,
    reportedNeutral: neutral,
    reportedConferenceGame: conferenceGame,
    reportedPostseason: postseason,
    stage: isExhibition({ date: sourceColumns.date, stage, postseason })
      ? "exhibition"
      : (stage ?? inferred.stage),
    neutral: neutral ?? inferred.neutral,
    conferenceGame: conferenceGame ?? inferred.conferenceGame,
    postseason: postseason ?? inferred.postseason,
  };
}
