import { sql } from "kysely";

import { getTeamSport, SPORTS } from "@chalkline/core/games/sports";

import type { WriteTransaction } from "../../platform/database/transaction";

const LOCK_NAMESPACE = 2001;
/** A sport's teams share this many locks, which bounds a batch's use of PostgreSQL's lock table. */
const LOCKS_PER_SPORT = 256;

/** Each sport has its own range of lock ids, so that a large batch never blocks the other sport. */
function getFirstLockId(teamId: string): number {
  return SPORTS.indexOf(getTeamSport(teamId)) * LOCKS_PER_SPORT;
}

/**
 * Serializes writes to the games and players of `teamIds` until the transaction ends. Every writer
 * takes its locks in one statement and in ascending order, so writers cannot deadlock.
 */
export async function lockTeams({ database }: WriteTransaction, teamIds: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(${LOCK_NAMESPACE}, lock_id)
    from (
      select distinct first_lock_id + (hashtext(team_id) & ${LOCKS_PER_SPORT - 1}) as lock_id
      from unnest(${teamIds}::text[], ${teamIds.map(getFirstLockId)}::integer[])
        as team (team_id, first_lock_id)
      order by lock_id
    ) as locks
  `.execute(database);
}

export async function lockAllTeams({ database }: WriteTransaction): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(${LOCK_NAMESPACE}, lock_id)
    from generate_series(0, ${SPORTS.length * LOCKS_PER_SPORT - 1}) as lock_id
  `.execute(database);
}
