import { chunk, union } from "es-toolkit";

import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import type { DataContext } from "../../../server/platform/context";
import { applyGameUpdates } from "../../../server/ingest/games/applyGameUpdates";
import { finishBulkLoad } from "../../../server/ingest/sources/csv/finishBulkLoad";
import { seedAccounts } from "./accounts";
import { seedArticles } from "./articles";
import { listDates } from "./calendar";
import { openChampionship } from "./championship";
import { listDueSnapshots, SAMPLE_SOURCE_NAME } from "./dueSnapshots";
import { loadLeagues, type League, type SampleOptions } from "./league";
import { seedPolls } from "./polls";
import { seedPublishedRecords } from "./publishedRecords";
import { SERIES_DAY_COUNT } from "./schedule";

/** Eleven games for each team, which fills its last ten results. */
const PAST_DAY_COUNT = 11 * SERIES_DAY_COUNT;
const FUTURE_DAY_COUNT = 5 * SERIES_DAY_COUNT;
const EARLIER_SEASON_DAY_COUNT = 2 * SERIES_DAY_COUNT;
const BATCH_SIZE = 250;

async function storeSnapshots(context: DataContext, snapshots: GameSnapshot[]): Promise<void> {
  for (const batch of chunk(snapshots, BATCH_SIZE)) {
    await applyGameUpdates(context, batch, { name: SAMPLE_SOURCE_NAME, kind: "import" });
  }
}

/** Each round's results decide the next round's games, so it repeats until no game is new. */
async function advanceChampionship(context: DataContext, league: League): Promise<void> {
  const sentSourceIds = new Set<string>();
  let snapshots: GameSnapshot[];
  do {
    const dueSnapshots = await listDueSnapshots(context.database, league, []);
    snapshots = dueSnapshots.filter(({ sourceId }) => !sentSourceIds.has(sourceId));
    await storeSnapshots(context, snapshots);
    for (const { sourceId } of snapshots) sentSourceIds.add(sourceId);
  } while (snapshots.length > 0);
}

async function seedGames(context: DataContext, league: League, dates: string[]): Promise<void> {
  await storeSnapshots(context, await listDueSnapshots(context.database, league, dates));
  await seedPolls(context, league, dates);
}

/** Lists the dates on which an earlier run left games unfinished. */
async function listUnfinishedDates(context: DataContext, { sport }: League): Promise<string[]> {
  const games = await context.database
    .selectFrom("games")
    .select("date")
    .distinct()
    .where("sport", "=", sport)
    .where("status", "in", ["scheduled", "live"])
    .execute();
  return games.map(({ date }) => date);
}

async function seedLeague(context: DataContext, league: League): Promise<void> {
  const earlierSeason = league.season - 1;
  const earlierDates = listDates(`${earlierSeason}-04-01`, 1, EARLIER_SEASON_DAY_COUNT);
  await seedGames(context, { ...league, season: earlierSeason }, earlierDates);

  // A series that an earlier run opened is played out before a new one replaces it.
  await advanceChampionship(context, league);
  await openChampionship(context, league);
  await advanceChampionship(context, league);

  const recentDates = listDates(league.today, -PAST_DAY_COUNT, FUTURE_DAY_COUNT);
  await seedGames(context, league, union(await listUnfinishedDates(context, league), recentDates));
  await seedPublishedRecords(context, league);
}

/**
 * Brings the sample games, polls, championship series, articles and accounts up to the time of
 * `context.clock`. It adds only what is missing, so it can run again on the same database.
 */
export async function seedSampleWorld(
  context: DataContext,
  options: SampleOptions = {},
): Promise<void> {
  const leagues = await loadLeagues(context, options);
  await Promise.all(leagues.map((league) => seedLeague(context, league)));
  await finishBulkLoad(context);
  await seedArticles(context, leagues);
  await seedAccounts(context);
}
