import { range } from "es-toolkit";
import { afterAll, beforeAll, expect, test } from "vitest";

import { buildSnapshot, postGames, postStatcrewFile } from "../support/games";
import { startProductionServer } from "../support/productionServer";
import { buildStatcrewFile } from "../support/statcrewFiles";

// Only the built server parses files and large JSON posts in worker threads.
let server;
beforeAll(async () => {
  server = await startProductionServer();
});
afterAll(() => server.stop());

test("a posted file is stored", async () => {
  const { body } = await postStatcrewFile(server, buildStatcrewFile());
  expect(await server.getJson(`/games/${body.results[0].gameId}`)).toMatchObject({
    game: { status: "live", homeRuns: 2, awayRuns: 1 },
    box: expect.arrayContaining([expect.objectContaining({ name: "Al Pérez" })]),
  });
});

test("a truncated file is rejected with its cause", async () => {
  expect(await postStatcrewFile(server, buildStatcrewFile().slice(0, 300))).toMatchObject({
    status: 400,
    body: { error: { code: "invalid_file", message: expect.stringContaining("incomplete") } },
  });
});

test("a file with an invalid field is rejected with the field's name", async () => {
  const { body } = await postStatcrewFile(server, buildStatcrewFile({ homeScores: [9999] }));
  expect(body.results).toMatchObject([
    { outcome: "rejected", reason: expect.stringContaining("homeRuns") },
  ]);
});

test("a large JSON post gets a result for each game, in order", async () => {
  const plays = range(900).map((seq) => ({ seq, inning: 1, half: "top", text: "Mound visit." }));
  const games = [{ status: "unknown" }, { home: "rice", away: "yale", plays }].map((fields) =>
    buildSnapshot(fields),
  );
  expect(await postGames(server, games)).toMatchObject([
    { outcome: "rejected" },
    { outcome: "applied" },
  ]);
});
