import { finishBulkLoad } from "../../../server/ingest/sources/csv/finishBulkLoad";
import { createFeedKey, listFeedKeys } from "../../../server/ingest/sources/feed/feedKeys";
import type { DataContext } from "../../../server/platform/context";
import { seedAccounts } from "./accounts";
import { seedArticles } from "./articles";
import { createCalendar, createPreviousCalendar } from "./calendar";
import { planConferenceTournaments } from "./conferenceTournaments";
import { getPlanIds, loadSeasonFinals, storeGamePlan } from "./gamePlans";
import { loadLeagues, type League, type SampleOptions } from "./league";
import { deleteOutdatedGames } from "./outdatedGames";
import { seedPolls } from "./polls";
import { seedPostseason } from "./postseason";
import { seedPublishedRecords } from "./publishedRecords";
import { planRegularSeason } from "./schedule";

const TEAM_FEED_KEY = { name: "LSU press box", teamId: "baseball-lsu" };

/** Each step is planned from the stored results of the steps before it. */
async function seedLeague(context: DataContext, league: League): Promise<void> {
  const { database } = context;
  const id = getPlanIds(league).season;
  await storeGamePlan(context, { id, league, games: planRegularSeason(league) });
  const games = planConferenceTournaments(league, await loadSeasonFinals(database, league));
  await storeGamePlan(context, { id, league, games });

  const finals = await loadSeasonFinals(database, league);
  await seedPolls(context, league, finals);
  if (league.isCurrentSeason) await seedPublishedRecords(context, league, finals);
  await seedPostseason(context, league);
}

async function seedTeamFeedKey(context: DataContext): Promise<void> {
  const { name, teamId } = TEAM_FEED_KEY;
  const feedKeys = await listFeedKeys(context.database);
  if (!feedKeys.some((key) => key.name === name)) await createFeedKey(context, name, teamId);
}

/**
 * Brings the sample data up to the time of `context.clock`. It can run again on the same database:
 * it replaces the games that were planned for an earlier date, and adds what is missing.
 */
export async function seedSampleWorld(
  context: DataContext,
  options: SampleOptions = {},
): Promise<void> {
  const { database, clock } = context;
  const calendar = createCalendar(clock.now(), options.timeZone);
  const previousLeagues = await loadLeagues(database, createPreviousCalendar(calendar), options);
  const currentLeagues = await loadLeagues(database, calendar, options);

  await deleteOutdatedGames(context, [...previousLeagues, ...currentLeagues]);
  for (const leagues of [previousLeagues, currentLeagues]) {
    await Promise.all(leagues.map((league) => seedLeague(context, league)));
  }
  await finishBulkLoad(context);
  await seedArticles(context, currentLeagues);
  await seedAccounts(context);
  await seedTeamFeedKey(context);
}
