import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { range } from "es-toolkit";
import { expect, test, vi } from "vitest";

import { MAX_BATCH_GAME_COUNT, PostQueue } from "./postQueue";

const SOURCE = { name: "provider", kind: "pushed", teamId: null };
const FAILING_GAME_ID = "failing";

function buildResult(gameId) {
  return { gameId, outcome: "applied", reason: null };
}

/** A queue whose games are ids. A batch that holds `FAILING_GAME_ID` throws. */
function createQueue() {
  const storePosts = vi.fn(async (posts) => {
    if (posts.some(({ games }) => games.includes(FAILING_GAME_ID))) {
      throw new Error("The transaction failed.");
    }
    return posts.map(({ games }) => games.map(buildResult));
  });
  const queue = new PostQueue(storePosts);
  return {
    queue,
    storePosts,
    addPosts: (posts) => posts.map((gameIds) => queue.addPost(SOURCE, gameIds)),
    listBatches: () => storePosts.mock.calls.map(([posts]) => posts.map(({ games }) => games)),
  };
}

test("posts that arrive during a source's transaction share the next one, in order", async () => {
  const { addPosts, listBatches } = createQueue();
  await Promise.all(addPosts([["1"], ["2", "3"], ["4"]]));
  expect(listBatches()).toEqual([[["1"]], [["2", "3"], ["4"]]]);
});

test("a post that fails a shared transaction fails alone", async () => {
  const { addPosts } = createQueue();
  const outcomes = await Promise.allSettled(addPosts([["1"], ["2"], [FAILING_GAME_ID], ["3"]]));
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
    [buildResult("1")],
    [buildResult("2")],
    "The transaction failed.",
    [buildResult("3")],
  ]);
});

test("a backlog above the batch limit is split between posts", async () => {
  const { addPosts, listBatches } = createQueue();
  const gameCounts = [1, MAX_BATCH_GAME_COUNT - 1, 1, MAX_BATCH_GAME_COUNT + 1];
  await Promise.all(addPosts(gameCounts.map((gameCount) => range(gameCount))));
  expect(listBatches().map((posts) => posts.flat().length)).toEqual([
    1,
    MAX_BATCH_GAME_COUNT,
    MAX_BATCH_GAME_COUNT + 1,
  ]);
});

test("posts of different sources share a transaction", async () => {
  const { queue, listBatches } = createQueue();
  await Promise.all(["a", "b", "c"].map((name) => queue.addPost({ ...SOURCE, name }, [name])));
  expect(listBatches()).toEqual([[["a"]], [["b"], ["c"]]]);
});

test("a post to an idle queue is stored without a wait", async () => {
  const { queue, listBatches } = createQueue();
  await queue.addPost(SOURCE, ["1"]);
  await waitForNextTurn();
  void queue.addPost(SOURCE, ["2"]);
  expect(listBatches()).toEqual([[["1"]], [["2"]]]);
});

test("a source's post waits for its earlier transaction", async () => {
  const { queue, storePosts, addPosts, listBatches } = createQueue();
  storePosts.mockReturnValueOnce(new Promise(vi.fn()));
  addPosts([["1"], ["2"]]);
  await queue.addPost({ ...SOURCE, name: "other" }, ["3"]);
  expect(listBatches()).toEqual([[["1"]], [["3"]]]);
});

test("a source whose transaction is blocked does not block another source", async () => {
  const { queue, storePosts } = createQueue();
  storePosts.mockReturnValueOnce(new Promise(vi.fn()));
  void queue.addPost(SOURCE, ["1"]);
  expect(await queue.addPost({ ...SOURCE, name: "other" }, ["2"])).toEqual([buildResult("2")]);
});
