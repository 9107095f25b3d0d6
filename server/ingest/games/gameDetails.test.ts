import { describe, expect, test } from "vitest";

import {
  buildBattingLine,
  buildPitchingLine,
  buildPlay,
  useFeedFixture,
} from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const postAndGetDetail = async (overrides) => feed.getDetail(await feed.postGame(overrides));

describe("plays", () => {
  test("innings 1, 10 and 2 are ordered as numbers", async () => {
    const plays = [1, 10, 2].map((inning, index) => buildPlay(index, { inning }));
    const detail = await postAndGetDetail({ plays });
    expect(detail.plays.map((play) => play.inning)).toEqual([1, 2, 10]);
  });

  test("text is stored as it was sent", async () => {
    const text = `<b>O'Neil</b> said "safe" \\ ⚾`;
    expect((await postAndGetDetail({ plays: [buildPlay(1, { text })] })).plays[0].text).toBe(text);
  });
});

describe("box score", () => {
  test("innings pitched are stored as outs", async () => {
    const { box } = await postAndGetDetail({ box: [buildPitchingLine("Sam Doe")] });
    expect(box[0].stats).toEqual({ IP: "4.2", outs: 14, ER: 1 });
  });

  test("lines keep the order in which they were sent", async () => {
    const names = ["Zed Young", "Al Roe", "Max Moe"];
    const { box } = await postAndGetDetail({ box: names.map((name) => buildBattingLine(name)) });
    expect(box.map((line) => line.name)).toEqual(names);
  });

  test("a hit rescored as an error changes the play and the line", async () => {
    await feed.postGame({
      plays: [buildPlay(1, { text: "Roe singled." })],
      box: [buildBattingLine("Al Roe")],
    });
    const rescored = {
      plays: [buildPlay(1, { text: "Roe reached on an error." })],
      box: [buildBattingLine("Al Roe", { stats: { AB: 4, H: 0 } })],
    };
    expect(await postAndGetDetail(rescored)).toMatchObject(rescored);
  });

  test("a list that is sent replaces the stored one", async () => {
    await feed.postGame({
      box: [buildBattingLine("Al Roe"), buildPitchingLine("Sam Doe")],
      plays: [buildPlay(1)],
    });
    const detail = await postAndGetDetail({ box: [buildBattingLine("Max Moe")], plays: [] });
    expect(detail).toMatchObject({ box: [{ name: "Max Moe" }], plays: [] });
  });

  test("a list that is omitted keeps the stored one", async () => {
    const details = { box: [buildBattingLine("Al Roe")], plays: [buildPlay(1)] };
    await feed.postGame(details);
    expect(await postAndGetDetail({ homeRuns: 1 })).toMatchObject(details);
  });

  test("a pitcher who re-enters has one line, however often it is posted", async () => {
    const box = [
      buildPitchingLine("Sam Doe"),
      buildPitchingLine("Sam Doe", { decision: "W", stats: { IP: "1.2", ER: 2 } }),
    ];
    await feed.postGame({ box });
    expect((await postAndGetDetail({ box })).box).toMatchObject([
      { decision: "W", stats: { IP: "6.1", ER: 3 } },
    ]);
  });

  test("a line that is listed twice counts once", async () => {
    const { box } = await postAndGetDetail({
      box: [buildBattingLine("Al Roe"), buildBattingLine("Al Roe")],
    });
    expect(box).toMatchObject([{ stats: { AB: 4 } }]);
  });

  test("a repeated line with an unknown statistic changes nothing", async () => {
    const box = [buildBattingLine("Al Roe", { stats: { AB: 4, HR: undefined } })];
    await feed.applyGame("pulled", { box });
    const checksum = await feed.hashStoredData();
    await feed.applyGame("pulled", { box });
    expect(await feed.hashStoredData()).toEqual(checksum);
  });

  test("importing batting lines alone keeps the pitching lines", async () => {
    await feed.applyGame("import", {
      box: [buildBattingLine("Al Roe"), buildPitchingLine("Sam Doe")],
    });
    const { box } = await feed.getDetail(
      await feed.applyGame("import", { box: [buildBattingLine("Max Moe")] }),
    );
    expect(box.map((line) => line.name)).toEqual(["Max Moe", "Sam Doe"]);
  });
});
