import { addDays } from "@chalkline/core/format/dates";

import { createCalendar, getMidnight } from "../../dev/server/sample/calendar";
import { loadLeagues } from "../../dev/server/sample/league";
import { playTournament } from "../../dev/server/sample/tournament";
import { setStatedSites } from "../../server/ingest/brackets/sites";
import { applyGameUpdates } from "../../server/ingest/games/applyGameUpdates";
import { runTransaction } from "../../server/platform/database/transaction";

const OPENING_DATE = "2025-05-30";
const TIME_ZONE = "America/Chicago";
/** The day's first games are under way at this time. */
const TIME_OF_DAY_MS = 15 * 3_600_000;

/** Stores the sample 2025 baseball tournament as it stands `dayOffset` days after it opens. */
export async function seedTournament({ context }, dayOffset) {
  const now = new Date(
    getMidnight(addDays(OPENING_DATE, dayOffset), TIME_ZONE).getTime() + TIME_OF_DAY_MS,
  );
  const [league] = await loadLeagues(context.database, createCalendar(now, TIME_ZONE));
  const { sites, snapshots } = playTournament(league, OPENING_DATE);
  // Only live games keep their details, which makes the seed several times faster.
  const games = snapshots.map(({ box, plays, roster, ...summary }) =>
    summary.status === "live" ? { ...summary, box, plays, roster } : summary,
  );
  await runTransaction(context, (transaction) => setStatedSites(transaction, league, sites));
  await applyGameUpdates(context, games, { name: "test", kind: "import" });
  await context.runPendingJobs();
}
