import { describe, expect, test } from "vitest";

import { HOUR_MS, MINUTE_MS } from "@chalkline/core/format/durations";
import { formatGameStatus } from "@chalkline/core/games/gameStatus";
import { PUSH_TIMEOUT_MS } from "@chalkline/core/games/updates/staleness";

import { useAdminFixture } from "../../../test/support/adminFixture";
import { useFeedFixture } from "../../../test/support/feedFixture";
import { buildStatcrewFile } from "../../../test/support/statcrewFiles";

const feed = useFeedFixture();
const admin = useAdminFixture(feed);
const FOURTH_INNING = { homeRuns: 2, awayRuns: 0, inning: 4, half: "top" };
const FINAL = { status: "final", homeRuns: 7, awayRuns: 5 };

const buildTimestamp = (leadMs = 0) => new Date(feed.clock.now().getTime() + leadMs).toISOString();

describe("a sender that repeats a stalled game", () => {
  async function repeatUntilTimeout() {
    await feed.postGame(FOURTH_INNING);
    feed.clock.advance(PUSH_TIMEOUT_MS);
    await feed.postGame(FOURTH_INNING);
  }

  test("does not lock out the pulled final", async () => {
    await repeatUntilTimeout();
    expect((await feed.applyGame("pulled", FINAL)).outcome).toBe("applied");
  });

  test("does not undo the pulled innings since", async () => {
    await repeatUntilTimeout();
    await feed.applyGame("pulled", { inning: 6 });
    expect((await feed.getGame(await feed.postGame(FOURTH_INNING))).inning).toBe(6);
  });

  test("takes over again with its next change", async () => {
    await repeatUntilTimeout();
    await feed.applyGame("pulled", { inning: 6 });
    expect((await feed.getGame(await feed.postGame({ inning: 7 }))).inning).toBe(7);
  });
});

describe("a final that states no inning", () => {
  test.each([
    ["its own feed", () => feed.postGame(FINAL)],
    ["an import", () => feed.applyGame("import", FINAL)],
    ["an admin", (result) => admin.correctGame(result, FINAL)],
  ])("from %s does not end in the inning in which the feed stopped", async (_name, endGame) => {
    const result = await feed.postGame(FOURTH_INNING);
    await endGame(result);
    expect(formatGameStatus(await feed.getGame(result))).toBe("Final");
  });

  test("ends in the extra inning of its feed's walk-off", async () => {
    await feed.postGame({ homeRuns: 5, awayRuns: 5, inning: 11, half: "bottom" });
    expect(formatGameStatus(await feed.getGame(await feed.postGame(FINAL)))).toBe("Final/11");
  });
});

describe("after a fast clock", () => {
  async function runWithFastServerClock(action) {
    feed.clock.advance(5 * HOUR_MS);
    await action();
    feed.clock.advance(-5 * HOUR_MS);
  }

  test("of the sender, its correctly stamped final is applied", async () => {
    await feed.postGame({ updatedAt: buildTimestamp(9 * MINUTE_MS) });
    expect((await feed.postGame({ ...FINAL, updatedAt: buildTimestamp() })).outcome).toBe(
      "applied",
    );
  });

  test("of the sender, an older post by the same clock is stale", async () => {
    await feed.postGame({ updatedAt: buildTimestamp(9 * MINUTE_MS) });
    expect((await feed.postGame({ updatedAt: buildTimestamp(8 * MINUTE_MS) })).outcome).toBe(
      "stale",
    );
  });

  test("of the sender, an admin's upload is applied", async () => {
    await feed.postGame({ updatedAt: buildTimestamp(MINUTE_MS / 2) });
    expect((await admin.uploadFile(buildStatcrewFile({ date: feed.date }))).outcome).toBe(
      "applied",
    );
  });

  test.each([
    ["pushed", "pushed"],
    ["pushed", "pulled"],
    ["pulled", "pulled"],
  ])("of the server, a %s update does not outdate a %s final", async (firstKind, secondKind) => {
    await runWithFastServerClock(() => feed.applyGame(firstKind, { updatedAt: buildTimestamp() }));
    const result = await feed.applyGame(secondKind, { ...FINAL, updatedAt: buildTimestamp() });
    expect(result.outcome).toBe("applied");
  });
});
