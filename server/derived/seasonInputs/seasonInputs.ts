import { once } from "es-toolkit";
import type { NotNull } from "kysely";

import { PLAYING_ORDER_FIELDS } from "@chalkline/core/games/playingOrder";
import type { FinalGame } from "@chalkline/core/games/results";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";

export interface SeasonTeam {
  id: string;
  conferenceId: string | null;
  divisionOne: boolean;
}

/** What the steps of one recalculation share. Each list is read once, when a step first loads it. */
export interface SeasonInputs {
  scope: SportSeason;
  /** The teams whose finals or box lines changed. */
  changedTeamIds: string[];
  loadTeams: () => Promise<SeasonTeam[]>;
  loadFinals: () => Promise<FinalGame[]>;
}

/** Rebuilds one kind of a season's derived data from what is stored. */
export type RecalculationStep = (
  transaction: WriteTransaction,
  inputs: SeasonInputs,
) => Promise<void>;

function listFinals(database: Database, scope: SportSeason): Promise<FinalGame[]> {
  return database
    .selectFrom("games")
    .select(PLAYING_ORDER_FIELDS)
    .select(["homeRuns", "awayRuns", "neutral", "conferenceGame", "postseason"])
    .where((builder) => builder.and({ ...scope, status: "final" }))
    .$narrowType<{ homeRuns: NotNull; awayRuns: NotNull }>()
    .execute();
}

export function createSeasonInputs(
  database: Database,
  scope: SportSeason,
  changedTeamIds: string[],
): SeasonInputs {
  return {
    scope,
    changedTeamIds,
    loadTeams: once(() => selectSeasonTeams(database, scope).execute()),
    loadFinals: once(() => listFinals(database, scope)),
  };
}
