import { once } from "es-toolkit";

import { FORECAST_PARAMETERS } from "@chalkline/core/forecast/parameters";
import { forecastSeason, type SeasonForecast } from "@chalkline/core/forecast/strength";
import { isCountedFinal, type FinalGame } from "@chalkline/core/games/results";
import { findRecordDifferences } from "@chalkline/core/rankings/records";
import type { RecordDifference } from "@chalkline/core/schemas/teams";
import type { StatedField } from "@chalkline/core/schemas/tournament";
import {
  inferSeasonStructure,
  STRUCTURE_FIELDS,
  type StructuredGame,
} from "@chalkline/core/seasons/inferSeasonStructure";
import { SCHEDULE_FIELDS } from "@chalkline/core/seasons/scheduleGame";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { loadStatedField } from "../../ingest/brackets/statedField";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { listOfficialRecords } from "./officialRecords";
import { loadStrengths } from "./strengths";

/** With `SCHEDULE_FIELDS`, the columns of `games` from which a season's structure is inferred. */
export const REPORTED_COLUMNS = [
  "sourceOrder",
  "venue",
  "reportedStage",
  "reportedNeutral",
  "reportedConferenceGame",
  "reportedPostseason",
] as const;

/** The columns of `games` that a recalculation writes. */
export const DERIVED_COLUMNS = [...STRUCTURE_FIELDS, "pregame", "bracketNodeId", "stakes"] as const;

export interface SeasonTeam {
  id: string;
  conferenceId: string | null;
  divisionOne: boolean;
}

/** What the steps of one recalculation share. Each value is loaded once, when a step first asks. */
export interface SeasonInputs {
  scope: SportSeason;
  /** The teams whose finals or box lines changed. */
  changedTeamIds: string[];
  loadTeams: () => Promise<SeasonTeam[]>;
  loadField: () => Promise<StatedField>;
  /** The rows of `games`, whose inferred columns are still those of the previous recalculation. */
  loadStoredGames: () => ReturnType<typeof listStoredGames>;
  /** Every game with its current structure, in playing order. */
  loadGames: () => Promise<StructuredGame[]>;
  /** Those of `loadGames` that count in records: the finals other than exhibitions. */
  loadFinals: () => Promise<(StructuredGame & FinalGame)[]>;
  loadRecordDifferences: () => Promise<Map<string, RecordDifference>>;
  loadForecast: () => Promise<SeasonForecast>;
}

/** Rebuilds one kind of a season's derived data from what is stored. */
export type RecalculationStep = (
  transaction: WriteTransaction,
  inputs: SeasonInputs,
) => Promise<void>;

function listStoredGames(database: Database, scope: SportSeason) {
  return database
    .selectFrom("games")
    .select(["id", ...SCHEDULE_FIELDS, ...REPORTED_COLUMNS, ...DERIVED_COLUMNS])
    .where((builder) => builder.and(scope))
    .execute();
}

export function createSeasonInputs(
  database: Database,
  scope: SportSeason,
  changedTeamIds: string[],
): SeasonInputs {
  const loadTeams = once(() => selectSeasonTeams(database, scope).execute());
  const loadField = once(() => loadStatedField(database, scope));
  const loadStoredGames = once(() => listStoredGames(database, scope));
  const loadGames = once(async () => {
    const members = (await loadTeams()).filter((team) => team.divisionOne);
    const conferenceIds = new Map(members.map((team) => [team.id, team.conferenceId]));
    const league = { sport: scope.sport, conferenceIds, field: await loadField() };
    return inferSeasonStructure(await loadStoredGames(), league);
  });
  const loadFinals = once(async () => (await loadGames()).filter(isCountedFinal));
  const loadRecordDifferences = once(async () =>
    findRecordDifferences(await loadFinals(), await listOfficialRecords(database, scope)),
  );
  const loadForecast = once(async () => {
    const { sport, season } = scope;
    const priors = await loadStrengths(database, scope, await loadTeams(), season - 1);
    return forecastSeason(sport, await loadGames(), priors, FORECAST_PARAMETERS[sport].strength);
  });
  return {
    scope,
    changedTeamIds,
    loadTeams,
    loadField,
    loadStoredGames,
    loadGames,
    loadFinals,
    loadRecordDifferences,
    loadForecast,
  };
}
