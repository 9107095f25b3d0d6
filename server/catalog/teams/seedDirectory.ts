import { SPORTS } from "@chalkline/core/games/sports";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import { writeMemberships } from "./memberships";
import { listDirectoryTeams } from "./schools/listTeams";

/**
 * The 2025 conferences also stand in for earlier seasons. 2025 has rows of its own, so that
 * importing an earlier season's conferences does not carry them forward over it.
 */
const MEMBERSHIP_SEASONS = [1900, 2025];

export async function seedDirectory(database: Database): Promise<void> {
  const entries = listDirectoryTeams();
  await insertMissingRows(
    database,
    "teams",
    entries.map(({ team }) => team),
  );
  for (const sport of SPORTS) {
    const memberships = entries
      .filter(({ team }) => team.sport === sport)
      .map(({ team, conferenceName }) => ({ teamId: team.id, conferenceName }));
    for (const season of MEMBERSHIP_SEASONS) {
      await writeMemberships(database, { sport, season, memberships });
    }
  }
}
