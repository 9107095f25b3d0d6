import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { range } from "es-toolkit";
import { describe, expect, onTestFinished, test, vi } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";
import { ChangeBus } from "../../platform/database/changeBus";
import { GamePolls } from "./gamePolls";

const isPending = (promise) => Promise.race([promise.then(() => false), sleep(200, true)]);
const buildPollPath = ({ id, updatedAt }) => `/games/${id}?after=${updatedAt}`;

describe("GET /games/:id?after=", () => {
  const feed = useFeedFixture();

  async function startGame(fields) {
    const result = await feed.postGame(fields);
    // The season's recalculation labels a new game, which raises its `updatedAt`.
    await feed.server.context.runPendingJobs();
    return feed.getGame(result);
  }

  test("waits for the next pitch, even a foul that leaves the count alone", async () => {
    const game = await startGame({ balls: 0, strikes: 2, pitchSequence: "KS" });
    const poll = feed.server.getJson(buildPollPath(game));
    expect(await isPending(poll)).toBe(true);
    await feed.postGame({ pitchSequence: "KSF" });
    expect((await poll).live.pitchSequence).toBe("KSF");
  }, 10_000);

  test("responds at once if the game is already newer", async () => {
    const game = await startGame();
    const detail = await feed.server.getJson(
      buildPollPath({ ...game, updatedAt: "2020-01-01T00:00:00Z" }),
    );
    expect(detail.game).toEqual(game);
  }, 10_000);

  test("accepts a percent-encoded timestamp", async () => {
    const game = await startGame();
    const updatedAt = encodeURIComponent(game.updatedAt);
    const poll = feed.server.getJson(buildPollPath({ ...game, updatedAt }));
    expect(await isPending(poll)).toBe(true);
    await feed.postGame({ balls: 3 });
    expect((await poll).game.balls).toBe(3);
  });

  test("rejects an invalid timestamp for a cached game", async () => {
    const path = buildPollPath({ ...(await startGame()), updatedAt: "%" });
    expect((await feed.server.request("GET", path)).status).toBe(400);
  });

  test.each([
    ["/games/1?after=yesterday", 400],
    ["/games/999999?after=2020-01-01T00:00:00Z", 404],
  ])("%s is a %i", async (path, expectedStatus) => {
    expect((await feed.server.request("GET", path)).status).toBe(expectedStatus);
  });
});

test("a server that stops responds to its polls", async () => {
  const server = await startTestServer();
  const [{ gameId }] = await postGames(server, [buildSnapshot()]);
  const poll = server.getJson(buildPollPath({ id: gameId, updatedAt: "2099-01-01T00:00:00Z" }));
  expect(await isPending(poll)).toBe(true);
  await server.stop();
  expect((await poll).game.id).toBe(gameId);
}, 15_000);

describe("waiting polls", () => {
  function startPolls(pollCount) {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const changes = new ChangeBus();
    const gamePolls = new GamePolls(changes);
    const json = Buffer.from(JSON.stringify({ game: { updatedAt: new Date(0) } }));
    const loadResponse = vi.fn().mockResolvedValue({ json });
    const onEnd = vi.fn();
    const outputs = range(pollCount).map(() => new EventEmitter());
    for (const output of outputs) {
      gamePolls
        .waitForResponse(output, { gameId: "1", clientAddress: "fan", afterMs: 0, loadResponse })
        .then(onEnd, onEnd);
    }
    async function publishChange() {
      changes.notifyLocalListeners("game:1");
      await vi.advanceTimersByTimeAsync(1);
    }
    return vi
      .advanceTimersByTimeAsync(1)
      .then(() => ({ loadResponse, onEnd, outputs, publishChange }));
  }

  test("end after 20 s", async () => {
    const { onEnd } = await startPolls(1);
    await vi.advanceTimersByTimeAsync(19_000);
    expect(onEnd).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1000);
    expect(onEnd).toHaveBeenCalled();
  });

  test("share one load for a change that leaves the game no newer", async () => {
    const { loadResponse, publishChange } = await startPolls(50);
    loadResponse.mockClear();
    await publishChange();
    expect(loadResponse).toHaveBeenCalledOnce();
  });

  test("fail once their game is gone", async () => {
    const { loadResponse, onEnd, publishChange } = await startPolls(1);
    const error = new Error("Not found");
    loadResponse.mockRejectedValue(error);
    await publishChange();
    expect(onEnd).toHaveBeenCalledWith(error);
  });

  test("end when their client disconnects", async () => {
    const { onEnd, outputs } = await startPolls(2);
    outputs[0].emit("close");
    await vi.advanceTimersByTimeAsync(1);
    expect(onEnd).toHaveBeenCalledOnce();
  });
});
