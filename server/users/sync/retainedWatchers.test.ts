import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ChangeBus } from "../../platform/database/changeBus";
import { ChangeWatcher } from "./changeWatcher";
import { RetainedWatchers } from "./retainedWatchers";

const createWatcher = () => new ChangeWatcher(new ChangeBus(), () => 0);

let retainedWatchers;
let watcher;

beforeEach(() => {
  vi.useFakeTimers();
  retainedWatchers = new RetainedWatchers();
  watcher = createWatcher();
  retainedWatchers.retainWatcher("session", "cursor", watcher);
});
afterEach(() => vi.useRealTimers());

test("a watcher can be taken only once", () => {
  expect(retainedWatchers.takeWatcher("session", "cursor")).toBe(watcher);
  expect(retainedWatchers.takeWatcher("session", "cursor")).toBeUndefined();
});

test.each([
  ["another session", "other-session", "cursor"],
  ["another cursor", "session", "other-cursor"],
  ["no cursor", "session", undefined],
])("a poll with %s takes no watcher", (_name, tokenHash, cursor) => {
  expect(retainedWatchers.takeWatcher(tokenHash, cursor)).toBeUndefined();
});

test("a watcher that no poll takes is closed on expiry", () => {
  vi.runAllTimers();
  expect(watcher.isClosed).toBe(true);
});

test("a watcher that a poll has taken does not expire", () => {
  retainedWatchers.takeWatcher("session", "cursor");
  vi.runAllTimers();
  expect(watcher.isClosed).toBe(false);
});

test("a session's next watcher closes the previous one", () => {
  retainedWatchers.retainWatcher("session", "next-cursor", createWatcher());
  expect(watcher.isClosed).toBe(true);
});

test("a closed watcher is not retained", () => {
  const closedWatcher = createWatcher();
  closedWatcher.close();
  retainedWatchers.retainWatcher("other-session", "cursor", closedWatcher);
  expect(retainedWatchers.takeWatcher("other-session", "cursor")).toBeUndefined();
});
