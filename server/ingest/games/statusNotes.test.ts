import { describe, expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();

describe("a break between half innings", () => {
  const MID_FIFTH = { inning: 5, half: "top", statusNote: "Mid 5th" };

  test("begins with the third out", async () => {
    const game = await feed.getGame(await feed.postGame({ inning: 5, half: "bottom", outs: 3 }));
    expect(game.statusNote).toBe("End 5th");
  });

  test.each([{ half: "bottom" }, { inning: 6 }, { outs: 2 }])("ends with %j", async (update) => {
    await feed.postGame(MID_FIFTH);
    expect((await feed.getGame(await feed.postGame(update))).statusNote).toBeNull();
  });

  test("outlasts an update that shows no play", async () => {
    await feed.postGame(MID_FIFTH);
    expect((await feed.getGame(await feed.postGame({ venue: "Park" }))).statusNote).toBe("Mid 5th");
  });
});

describe("a game that is scheduled again", () => {
  test.each([
    ["Suspended", 3],
    ["Rained out", null],
  ])("after the note %j has the home runs %s", async (statusNote, homeRuns) => {
    const sourceId = feed.date;
    await feed.postGame({ sourceId, homeRuns: 3, awayRuns: 2, inning: 4 });
    await feed.postGame({ sourceId, status: "postponed", statusNote });
    const result = await feed.postGame({ sourceId, status: "scheduled", date: feed.addDays(1) });
    expect((await feed.getGame(result)).homeRuns).toBe(homeRuns);
  });
});
