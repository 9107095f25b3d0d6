import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { range } from "es-toolkit";
import { expect, test, vi } from "vitest";

import { DatabaseUnavailableError } from "../../../platform/database/createDatabase";
import { MAX_BATCH_COST, PostQueue } from "./postQueue";

const SOURCE = { name: "provider", kind: "pushed", teamId: null };
const FAILING_GAME_ID = "failing";

function buildResult(gameId) {
  return { gameId, outcome: "applied", reason: null };
}

/** A queue whose games each cost 1. A batch that holds `FAILING_GAME_ID` throws. */
function createQueue() {
  const listGameIds = (posts) => posts.map(({ games }) => games.map((game) => game.id));
  const storePosts = vi.fn(async (posts) => {
    if (listGameIds(posts).flat().includes(FAILING_GAME_ID)) {
      throw new Error("The transaction failed.");
    }
    return listGameIds(posts).map((gameIds) => gameIds.map(buildResult));
  });
  const queue = new PostQueue(storePosts);
  const addPost = (source, gameIds, signal = new AbortController().signal) =>
    queue.addPost({ source, games: gameIds.map((id) => ({ id, cost: 1 })) }, signal);
  return {
    storePosts,
    addPost,
    addPosts: (posts) => posts.map((gameIds) => addPost(SOURCE, gameIds)),
    listBatches: () => storePosts.mock.calls.map(([posts]) => listGameIds(posts)),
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

test("a backlog above the batch limit is split", async () => {
  const { addPosts, listBatches } = createQueue();
  await Promise.all(addPosts([1, MAX_BATCH_COST - 1, 1, 2].map((gameCount) => range(gameCount))));
  expect(listBatches().map((posts) => posts.flat().length)).toEqual([1, MAX_BATCH_COST, 2]);
});

test("a post above the batch limit is stored in parts, with its results in order", async () => {
  const { addPost, storePosts } = createQueue();
  const gameIds = range(2 * MAX_BATCH_COST + 1);
  expect(await addPost(SOURCE, gameIds)).toEqual(gameIds.map(buildResult));
  expect(storePosts).toHaveBeenCalledTimes(3);
});

test("another source's post does not wait for the parts of a large one", async () => {
  const { addPost, listBatches } = createQueue();
  void addPost(SOURCE, range(5 * MAX_BATCH_COST));
  await addPost({ ...SOURCE, name: "other" }, ["small"]);
  expect(listBatches()[1]).toEqual([["small"]]);
});

test("an abandoned post is dropped", async () => {
  const { addPost, listBatches } = createQueue();
  const controller = new AbortController();
  const posts = [addPost(SOURCE, ["1"]), addPost(SOURCE, ["2"], controller.signal)];
  controller.abort();
  await Promise.allSettled([...posts, addPost(SOURCE, ["3"])]);
  expect(listBatches().flat(2)).toEqual(["1", "3"]);
});

test("the posts of a batch that timed out do not each wait for another timeout", async () => {
  const { addPosts, storePosts } = createQueue();
  storePosts.mockRejectedValue(new DatabaseUnavailableError(new Error("Query read timeout")));
  await Promise.allSettled(addPosts([["1"], ["2"], ["3"]]));
  expect(storePosts).toHaveBeenCalledTimes(2);
});

test("posts of different sources share a transaction", async () => {
  const { addPost, listBatches } = createQueue();
  await Promise.all(["a", "b", "c"].map((name) => addPost({ ...SOURCE, name }, [name])));
  expect(listBatches()).toEqual([[["a"]], [["b"], ["c"]]]);
});

test("a post to an idle queue is stored without a wait", async () => {
  const { addPost, listBatches } = createQueue();
  await addPost(SOURCE, ["1"]);
  await waitForNextTurn();
  void addPost(SOURCE, ["2"]);
  expect(listBatches()).toEqual([[["1"]], [["2"]]]);
});

test("a source's post waits for its earlier transaction", async () => {
  const { addPost, storePosts, addPosts, listBatches } = createQueue();
  storePosts.mockReturnValueOnce(new Promise(vi.fn()));
  addPosts([["1"], ["2"]]);
  await addPost({ ...SOURCE, name: "other" }, ["3"]);
  expect(listBatches()).toEqual([[["1"]], [["3"]]]);
});

test("a source whose transaction is blocked does not block another source", async () => {
  const { addPost, storePosts } = createQueue();
  storePosts.mockReturnValueOnce(new Promise(vi.fn()));
  void addPost(SOURCE, ["1"]);
  expect(await addPost({ ...SOURCE, name: "other" }, ["2"])).toEqual([buildResult("2")]);
});
