import { pick } from "es-toolkit";

import type { Sport } from "@chalkline/core/games/sports";
import { NATIONAL_STAGES } from "@chalkline/core/games/stages";
import type { Bracket } from "@chalkline/core/schemas/bracket";
import type { StatedField, Tournament, TournamentSites } from "@chalkline/core/schemas/tournament";
import { listTeamIds } from "@chalkline/core/seasons/gameGroups";
import { followsStatedOpeners } from "@chalkline/core/seasons/statedStages";
import { presentTournament } from "@chalkline/core/tournaments/presentTournament";
import { resolveTournament } from "@chalkline/core/tournaments/resolveTournament";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { loadStatedField } from "../../ingest/brackets/statedField";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { REPORTED_COLUMNS } from "../seasonInputs/seasonInputs";
import { loadLocationNames } from "./locationNames";

export function selectBracketGames(database: Database, { sport, season }: SportSeason) {
  return database
    .selectFrom("games")
    .select([...GAME_COLUMNS, ...REPORTED_COLUMNS])
    .where((builder) => builder.and({ sport, season }));
}

/** The games of stated openers count at once, ahead of the recalculation that labels them. */
async function listNationalGames(database: Database, scope: SportSeason, { openers }: StatedField) {
  const openerTeamIds = listTeamIds(openers);
  const games = await selectBracketGames(database, scope)
    .where((builder) => {
      const anyOpenerTeam = builder.fn.any(builder.val(openerTeamIds));
      return builder.or([
        builder("stage", "in", NATIONAL_STAGES),
        builder("homeId", "=", anyOpenerTeam).and("awayId", "=", anyOpenerTeam),
      ]);
    })
    .execute();
  return games.map((game) =>
    game.reportedStage === null && followsStatedOpeners(game, openers)
      ? { ...game, stage: "world_series" as const }
      : game,
  );
}

export interface NationalTournament {
  sites: TournamentSites;
  fieldTeamIds: string[] | null;
}

export async function loadNationalTournament(
  database: Database,
  scope: SportSeason,
): Promise<NationalTournament> {
  const field = await loadStatedField(database, scope);
  const games = await listNationalGames(database, scope, field);
  const getLocationName = await loadLocationNames(database, scope, games, field);
  const tournament = resolveTournament({ ...scope, games, field, getLocationName });
  const publicGames = games.map((game) => pick(game, GAME_COLUMNS));
  return {
    sites: presentTournament(tournament, publicGames),
    fieldTeamIds: tournament.fieldTeamIds,
  };
}

/** The seasons with a game or a stated part of the national tournament, newest first. */
async function listTournamentSeasons(database: Database, sport: Sport): Promise<number[]> {
  const rows = await database
    .selectFrom("games")
    .select("season")
    .where("sport", "=", sport)
    .where("stage", "in", NATIONAL_STAGES)
    .union(database.selectFrom("bracketOpeners").select("season").where("sport", "=", sport))
    .union(database.selectFrom("tournamentSites").select("season").where("sport", "=", sport))
    .orderBy("season", "desc")
    .execute();
  return rows.map(({ season }) => season);
}

export async function loadTournament(database: Database, scope: SportSeason): Promise<Tournament> {
  const { sites } = await loadNationalTournament(database, scope);
  const seasons = await listTournamentSeasons(database, scope.sport);
  return { season: scope.season, seasons, ...sites };
}

export async function loadBracket(database: Database, scope: SportSeason): Promise<Bracket> {
  const { season, seasons, worldSeries } = await loadTournament(database, scope);
  return {
    season,
    seasons,
    nodes: worldSeries?.nodes ?? [],
    championId: worldSeries?.winnerId ?? null,
  };
}
