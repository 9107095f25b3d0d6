import { groupBy, uniq } from "es-toolkit";
import { sql } from "kysely";

import { getTeamSport } from "@chalkline/core/games/sports";
import type { StatedName } from "@chalkline/core/players/chooseName";

import { selectVerified } from "../../catalog/players/verification";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError } from "../../platform/http/errors";

export interface PlayerPage extends StatedName {
  id: string;
  verified: boolean;
  entries: { teamId: string; season: number }[];
}

export function loadPlayerPage(database: Database, playerId: string): Promise<PlayerPage> {
  const entries = sql<PlayerPage["entries"]>`to_json(array(
    select json_build_object('teamId', team_id, 'season', season)
    from roster_entries where player_id = players.id
  ))`;
  return database
    .selectFrom("players")
    .select(["id", "name", "nameOrigin", selectVerified("players.id"), entries.as("entries")])
    .where("id", "=", playerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("player"));
}

/** Refreshes all that is derived from box lines, after lines moved between `pages`. */
export async function publishMovedLines(
  transaction: WriteTransaction,
  pages: PlayerPage[],
): Promise<void> {
  const entriesBySeason = groupBy(
    pages.flatMap((page) => page.entries),
    (entry) => entry.season,
  );
  for (const [season, entries] of Object.entries(entriesBySeason)) {
    const teamIds = uniq(entries.map((entry) => entry.teamId));
    for (const sport of uniq(teamIds.map(getTeamSport))) {
      await transaction.emit("seasonChanged", { sport, season: Number(season), teamIds });
    }
  }
  transaction.publish("all");
}
