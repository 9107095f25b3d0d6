import { sortBy } from "es-toolkit";
import { sql } from "kysely";

import type { RosterPlayer } from "@chalkline/core/schemas/teams";

import type { Database } from "../../platform/database/schema";
import { selectRosterPlayers } from "../players/queries";

const NO_APPEARANCES = { hasBatted: false, hasPitched: false };

function parseUniformNumber({ number }: RosterPlayer): number {
  return number && /^\d+$/.test(number) ? Number(number) : Infinity;
}

/** A team's players by number, then name. */
export async function loadRoster(
  database: Database,
  season: number,
  teamId: string,
): Promise<RosterPlayer[]> {
  const [players, appearances] = await Promise.all([
    selectRosterPlayers(database)
      .where((builder) => builder.and({ teamId, season }))
      .execute(),
    database
      .selectFrom("seasonStats")
      .select([
        "playerId as id",
        sql<boolean>`((batting ->> 'AB')::integer > 0) is true`.as("hasBatted"),
        sql<boolean>`((pitching ->> 'G')::integer > 0) is true`.as("hasPitched"),
      ])
      .where((builder) => builder.and({ teamId, season }))
      .execute(),
  ]);
  const roster = players.map((player) => ({
    ...player,
    ...(appearances.find(({ id }) => id === player.id) ?? NO_APPEARANCES),
  }));
  return sortBy(roster, [parseUniformNumber, "name", "id"]);
}
