import { seedSampleWorld } from "../../dev/server/sample/seedSampleWorld";
import { simulateGame } from "../../dev/server/simulator/simulateGame";
import { recapsFeature } from "../../server/derived/recaps/feature";
import { BULK_RECAP_QUEUE } from "../../server/derived/recaps/queues";
import { countUnfinishedJobs } from "../support/alerts";
import { buildFinalSnapshot } from "../support/corrections";
import { cloneTemplateDatabase } from "../support/database";
import { postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";
import { postFinal } from "../support/recaps";
import { test as baseTest, expect, getBrowserToday } from "./fixtures";

const SEED_TIMEOUT_MS = 300_000;

/** Adds long names and fills the admin lists that the sample leaves empty. Returns ids to open. */
async function addTestCases(server) {
  const date = getBrowserToday();
  const matchup = { sport: "baseball", away: "Southeastern La.", home: "A&M-Corpus Christi" };
  const [liveGame] = await postGames(server, [
    simulateGame({ ...matchup, sourceId: "long-names", date }, { pitchCount: 180 }),
    buildFinalSnapshot({ away: "Horns of Austin", home: "rice", date }),
  ]);
  await server.request("POST", "/feedback", { body: { text: "Please add pitch speeds." } });

  const recap = await postFinal(server);
  const { roster, season } = await server.getJson("/teams/baseball-lsu");
  const { articles } = await server.getJson("/news");
  const tournament = await server.getJson("/tournament?sport=baseball");
  const lastTournament = await server.getJson(`/tournament?sport=baseball&season=${season - 1}`);
  const scheduledGame = await server.context.database
    .selectFrom("games")
    .select("id")
    .where("sport", "=", "baseball")
    .orderBy("date", "desc")
    .executeTakeFirstOrThrow();
  return {
    liveGameId: liveGame.gameId,
    finalGameId: recap.gameId,
    scheduledGameId: scheduledGame.id,
    verifiedPlayerId: roster.find(({ verified }) => verified).id,
    unverifiedPlayerId: roster.find(({ verified }) => !verified).id,
    regionalId: tournament.regionals[0].id,
    worldSeriesId: lastTournament.worldSeries.id,
    lastSeason: season - 1,
    articleId: articles[0].id,
  };
}

/** Also writes the sample's recaps, which the server of each copy would otherwise write again. */
async function seedSampleTemplate(context) {
  await seedSampleWorld(context, { timeZone: "America/Chicago", small: true });
  recapsFeature.startWorkers(context);
  await expect
    .poll(() => countUnfinishedJobs({ context }, BULK_RECAP_QUEUE.name), {
      timeout: SEED_TIMEOUT_MS,
    })
    .toBe(0);
}

/** A Playwright fixture: a server on its own copy of the sample data, which a run seeds once. */
// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
async function provideSampleWorld({}, provide) {
  const database = await cloneTemplateDatabase("sample", seedSampleTemplate);
  const server = await startProductionServer({ settings: { DATABASE_URL: database.url } });
  try {
    await provide({ server, ids: await addTestCases(server) });
  } finally {
    await server.stop().finally(database.drop);
  }
}

function extendWithSampleWorld(scope) {
  return baseTest.extend({
    sampleWorld: [provideSampleWorld, { scope, timeout: SEED_TIMEOUT_MS }],
    server: ({ sampleWorld }, provide) => provide(sampleWorld.server),
  });
}

/** For tests that change only their own account: those of a worker share one `server`. */
export const test = extendWithSampleWorld("worker");

/** For tests that may change anything: each has its own `server`. */
export const isolatedTest = extendWithSampleWorld("test");
