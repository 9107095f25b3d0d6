import { sql } from "kysely";

import type { DataContext } from "../../../platform/context";

/** Updates the planner's statistics, then the derived tables, after many games were written. */
export async function finishBulkLoad(context: DataContext): Promise<void> {
  // Autovacuum may take minutes to notice a bulk load, and until then query plans are poor.
  await sql`analyze (skip_locked) games, box_lines, counted_lines, game_decisions, players, roster_entries`.execute(
    context.database,
  );
  await context.runPendingJobs();
}
