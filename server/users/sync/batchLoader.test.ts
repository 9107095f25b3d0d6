import { range } from "es-toolkit";
import { expect, test, vi } from "vitest";

import { BatchLoader } from "./batchLoader";

const doubleKeys = async (keys) => new Map(keys.map((key) => [key, key * 2]));

function createLoader(options) {
  const loadValues = vi.fn(doubleKeys);
  const loader = new BatchLoader({
    loadValues,
    maxBatchSize: 2,
    maxConcurrentBatches: 1,
    ...options,
  });
  return {
    loadValues,
    startLoads: (keys) => keys.map((key) => loader.loadValue(key)),
    listBatches: () => loadValues.mock.calls.map(([keys]) => keys),
  };
}

test("concurrent loads are split into batches of maxBatchSize, in order", async () => {
  const { startLoads, listBatches } = createLoader();
  await Promise.all(startLoads([1, 2, 3]));
  expect(listBatches()).toEqual([[1, 2], [3]]);
});

test("each load resolves to its own key's value, or to undefined without one", async () => {
  const { startLoads } = createLoader({ loadValues: () => doubleKeys([3, 2]), maxBatchSize: 4 });
  expect(await Promise.all(startLoads([1, 2, 3, 2]))).toEqual([undefined, 4, 6, 4]);
});

test("a key that becomes urgent while waiting is in the next batch", async () => {
  const { startLoads, listBatches } = createLoader({
    isUrgent: (key) => key === 6 && listBatches().length > 0,
  });
  await Promise.all(startLoads([1, 2, 3, 4, 5, 6]));
  expect(listBatches().flat()).toEqual([1, 2, 6, 3, 4, 5]);
});

test("a failed batch rejects only its own loads", async () => {
  const { startLoads, loadValues } = createLoader();
  loadValues.mockRejectedValueOnce(new Error("Connection terminated"));
  const results = await Promise.allSettled(startLoads([1, 2, 3]));
  expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected", "fulfilled"]);
});

test("at most maxConcurrentBatches batches load at once", async () => {
  let activeCount = 0;
  let peakCount = 0;
  const { startLoads } = createLoader({
    maxConcurrentBatches: 3,
    async loadValues(keys) {
      peakCount = Math.max(peakCount, ++activeCount);
      await new Promise(setImmediate);
      activeCount--;
      return doubleKeys(keys);
    },
  });
  await Promise.all(startLoads(range(20)));
  expect(peakCount).toBe(3);
});
