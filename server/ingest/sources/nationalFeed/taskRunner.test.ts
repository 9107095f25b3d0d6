import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { TaskRunner } from "./taskRunner";

const rejectRequest = () => Promise.reject(new Error("The source is down."));

function buildTask(kind, sport, index) {
  return { kind, sport, key: `${sport} ${kind} ${index}`, maxBackoffMs: 20_000 };
}

/** Ticks a runner once a second for `secondCount` seconds. Resolves to the second of each start. */
async function recordStarts(taskCount, secondCount, runAtSecond) {
  let second = 0;
  const startSeconds = [];
  const tasks = range(taskCount).map((index) => buildTask("scores", "softball", index));
  const runner = new TaskRunner({ now: () => new Date(second * 1000) }, [() => tasks], () => {
    startSeconds.push(second);
    return runAtSecond(second);
  });
  for (; second < secondCount; second++) {
    await runner.startDueTasks();
    await Promise.all(runner.runningTasks.values());
  }
  return startSeconds;
}

test("repeats a task after the interval that it returns", async () => {
  expect(await recordStarts(1, 50, async () => 20_000)).toEqual([0, 20, 40]);
});

test("doubles a failing task's delay up to its limit", async () => {
  expect(await recordStarts(1, 60, rejectRequest)).toEqual([0, 5, 15, 35, 55]);
});

test("probes a source that is down once a minute", async () => {
  const startSeconds = await recordStarts(300, 250, rejectRequest);
  expect(startSeconds.slice(12)).toEqual([6, 14, 30, 62, 122, 182, 242]);
});

test("returns to full concurrency after a successful probe", async () => {
  const runAtSecond = (second) => (second < 10 ? rejectRequest() : Promise.resolve(60_000));
  const startSeconds = await recordStarts(300, 16, runAtSecond);
  expect(startSeconds.slice(13)).toEqual([14, 15, 15, 15, 15]);
});

test.each([
  ["logos", "softball"],
  ["details", "baseball"],
])("reads softball's details while the %s of %s fail", async (kind, sport) => {
  const failingTasks = range(300).map((index) => buildTask(kind, sport, index));
  const healthyTasks = range(20).map((index) => buildTask("details", "softball", index));
  const finishedTasks = [];
  const listers = [() => failingTasks, () => healthyTasks];
  const runner = new TaskRunner({ now: () => new Date(0) }, listers, async (task) => {
    if (failingTasks.includes(task)) return rejectRequest();
    finishedTasks.push(task);
    return 60_000;
  });
  for (let tick = 0; tick < 10; tick++) {
    await runner.startDueTasks();
    await Promise.all(runner.runningTasks.values());
  }
  expect(finishedTasks).toEqual(healthyTasks);
});
