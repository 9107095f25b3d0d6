import { seedSampleWorld } from "../../dev/server/sample/seedSampleWorld";
import { simulateGame } from "../../dev/server/simulator/simulateGame";
import { buildFinalSnapshot } from "../support/corrections";
import { postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";
import { postFinal } from "../support/recaps";
import { test as baseTest, getBrowserToday } from "./fixtures";

/** Seeds dev's sample data, fills the admin lists that it leaves empty, and returns ids to open. */
export async function seedSamples(server) {
  await seedSampleWorld(server.context, {
    timeZone: "America/Chicago",
    conferenceNames: ["SEC", "ACC"],
  });
  const date = getBrowserToday();
  const matchup = { sport: "baseball", away: "Southeastern La.", home: "A&M-Corpus Christi" };
  const [liveGame] = await postGames(server, [
    simulateGame({ ...matchup, sourceId: "long-names", date }, { pitchCount: 180 }),
    buildFinalSnapshot({ away: "Horns of Austin", home: "rice", date }),
  ]);
  await server.request("POST", "/feedback", { body: { text: "Please add pitch speeds." } });

  const recap = await postFinal(server);
  const { roster, schedule } = await server.getJson("/teams/baseball-lsu");
  const { articles } = await server.getJson("/news");
  return {
    liveGameId: liveGame.gameId,
    finalGameId: recap.gameId,
    scheduledGameId: schedule.at(-1).id,
    verifiedPlayerId: roster.find(({ verified }) => verified).id,
    unverifiedPlayerId: roster.find(({ verified }) => !verified).id,
    siteId: (await server.getJson("/tournament?sport=baseball")).worldSeries.id,
    articleId: articles[0].id,
  };
}

/** For tests that change only their own account: those of a worker share one seeded `server`. */
export const test = baseTest.extend({
  sampleWorld: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startProductionServer();
      try {
        await use({ server, ids: await seedSamples(server) });
      } finally {
        await server.stop();
      }
    },
    { scope: "worker", timeout: 180_000 },
  ],
  server: ({ sampleWorld }, use) => use(sampleWorld.server),
});
