import { difference, uniq } from "es-toolkit";
import { sql } from "kysely";

import type { TeamMapping } from "../../catalog/teams/events";
import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { lockGameWrites } from "../games/gameWriteLock";
import { undoPlayerMerge } from "../players/undoPlayerMerge";
import { returnTeamGames } from "./returnTeamGames";
import type { TeamMappingSnapshot } from "./teamMappingSnapshot";

type RecordedMapping = TeamMapping & { snapshot: TeamMappingSnapshot };

async function assertTeamsExist(database: Database, { fromId, toId, snapshot }: RecordedMapping) {
  const gameTeamIds = snapshot.gameMerges.flatMap(({ removed }) => [
    removed.game.homeId,
    removed.game.awayId,
  ]);
  const teamIds = difference(uniq([toId, ...gameTeamIds]), [fromId]);
  const teams = await database
    .selectFrom("teams")
    .select("id")
    .where("id", "in", teamIds)
    .execute();
  if (teams.length === teamIds.length) return;
  const message =
    "A team in these games has since been mapped to another. Undo that mapping first.";
  throw new HttpError(409, "undo_rejected", message);
}

async function restoreTeam(database: Database, { fromId, toId, snapshot }: RecordedMapping) {
  const { team, isConfirmed, feedKeyIds, targetAliases } = snapshot;
  await insertMissingRows(database, "teams", [team]);
  if (isConfirmed) await insertMissingRows(database, "confirmedOpponents", [{ teamId: fromId }]);
  const addedAliases = difference([team.name, ...team.aliases], targetAliases);
  await sql`
    update teams
    set aliases = array(select alias from unnest(aliases) alias where alias <> all(${addedAliases}))
    where id = ${toId}
  `.execute(database);
  await database
    .updateTable("feedKeys")
    .set({ teamId: fromId })
    .where("id", "=", sql<number>`any(${feedKeyIds})`)
    .execute();
  for (const column of ["homeId", "awayId"] as const) {
    await database
      .updateTable("voidedGames")
      .set(column, fromId)
      .where(column, "=", toId)
      .where(sql<boolean>`(game ->> ${column} = ${fromId} or id = any(${snapshot.gameIds}))`)
      .execute();
  }
}

async function undoPlayerMerges(
  transaction: WriteTransaction,
  { playerMerges }: TeamMappingSnapshot,
) {
  const remainingMerges = await transaction.database
    .selectFrom("playerMerges")
    .select("duplicateId")
    .where("duplicateId", "=", sql<string>`any(${playerMerges.map((merge) => merge.duplicateId)})`)
    .orderBy("id", "desc")
    .execute();
  for (const { duplicateId } of remainingMerges) await undoPlayerMerge(transaction, duplicateId);
}

/** Returns the players whom the mapping moved, and those whom the returned games have added since. */
async function returnRoster(database: Database, { fromId, toId, snapshot }: RecordedMapping) {
  const hasPlayedFor = (teamId: string) => sql`exists (
    select from box_lines join games on games.id = game_id
    where player_id = entry.player_id and season = entry.season
      and ${teamId} = case side when 'home' then home_id else away_id end
  )`;
  await sql`
    with returned as (
      select * from roster_entries entry
      where team_id = ${toId} and (
        player_id = any(${snapshot.playerIds})
        or only_game_id in (select id from games where ${fromId} in (home_id, away_id))
        or ${hasPlayedFor(fromId)}
      )
    ),
    copied as (
      insert into roster_entries (player_id, season, team_id, number, position, class_year, only_game_id)
      select player_id, season, ${fromId}, number, position, class_year, only_game_id from returned
      on conflict do nothing
    ),
    deleted as (
      delete from roster_entries entry
      where team_id = ${toId} and (player_id, season) in (select player_id, season from returned)
        and player_id <> all(${snapshot.targetPlayerIds}) and not ${hasPlayedFor(toId)}
      returning player_id
    )
    update player_aliases set team_id = ${fromId}
    where team_id = ${toId} and player_id in (select player_id from deleted)
  `.execute(database);
}

/** Makes the mapped name `fromId` a team of its own again, with its games, players and followers. */
export async function undoTeamMapping(
  transaction: WriteTransaction,
  fromId: string,
): Promise<void> {
  const { database } = transaction;
  await lockGameWrites(transaction);
  const mapping = await database
    .deleteFrom("teamMappings")
    .where("fromId", "=", fromId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError("mapping"));
  const { toId, sport, snapshot } = mapping;
  await assertTeamsExist(database, mapping);

  await restoreTeam(database, mapping);
  await undoPlayerMerges(transaction, snapshot);
  const gameIds = await returnTeamGames(transaction, mapping, snapshot);
  await returnRoster(database, mapping);

  await transaction.emit("teamMappingUndone", { fromId, toId });
  await transaction.emit("participantsChanged", { gameIds });
  await transaction.emit("seasonChanged", { sport, teamIds: [fromId, toId] });
  transaction.publish("all");
}
