import { orderBy, sumBy } from "es-toolkit";

import type { DataContext } from "../../../server/platform/context";
import { runTransaction } from "../../../server/platform/database/transaction";
import { storePoll } from "../../../server/ingest/polls/storePoll";
import { isMonday } from "./calendar";
import type { League } from "./league";

const POLL_NAME = "Sample Media Poll";
const POLL_SIZE = 25;
/** What one more win than losses adds to a team's strength in the voters' order. */
const WIN_WEIGHT = 0.04;

/** Stores a poll for each Monday in `dates`, up to today, that has none. */
export async function seedPolls(
  context: DataContext,
  { sport, season, today, teams }: League,
  dates: string[],
): Promise<void> {
  const storedPolls = await context.database
    .selectFrom("rankings")
    .select("date")
    .distinct()
    .where((builder) => builder.and({ sport, season, system: "poll" }))
    .execute();
  const finals = await context.database
    .selectFrom("games")
    .select(["date", "homeId", "awayId"])
    .select((builder) => builder("homeRuns", ">", builder.ref("awayRuns")).as("isHomeWin"))
    .where((builder) => builder.and({ sport, season, status: "final" }))
    .execute();

  function countNetWins(teamId: string, date: string): number {
    const games = finals.filter(
      (game) => (game.homeId === teamId || game.awayId === teamId) && game.date < date,
    );
    return sumBy(games, (game) => (game.isHomeWin === (game.homeId === teamId) ? 1 : -1));
  }

  for (const date of dates.filter(isMonday)) {
    if (date > today || storedPolls.some((poll) => poll.date === date)) continue;
    const votes = teams.map(({ id, strength }) => ({
      teamId: id,
      score: strength + WIN_WEIGHT * countNetWins(id, date),
    }));
    const ranks = orderBy(votes, ["score"], ["desc"])
      .slice(0, POLL_SIZE)
      .map(({ teamId }, index) => ({ teamId, rank: index + 1 }));
    await runTransaction(context, (transaction) =>
      storePoll(transaction, { sport, season, name: POLL_NAME, date, ranks }),
    );
  }
}
