import { readFileSync } from "node:fs";

import { sumBy } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { formatGameStatus } from "@chalkline/core/games/gameStatus";

import { useFeedFixture } from "../../../../test/support/feedFixture";
import { postStatcrewFile } from "../../../../test/support/games";
import { getSharedPath, hasSharedFiles } from "../../../../test/support/sharedFiles";

const TAS_FINAL = "tas_bb_final_ucdavis_texas.xml";
const STATINPUT_FINAL = "statinput_bb_final_11inn_dh2_indiana_unc.xml";
const PRESTO_LIVE = "presto_demo_live_top5.xml";
const PRESTO_FINAL = "presto_demo_final_7of9.xml";

function summarizeGame({ game, box }) {
  const { home, away } = game.lineScore;
  return {
    status: formatGameStatus(game),
    away: `${game.awayId} ${game.awayRuns}-${away.hits}-${away.errors}`,
    home: `${game.homeId} ${game.homeRuns}-${home.hits}-${home.errors}`,
    winner: box.find((line) => line.decision === "W")?.name,
  };
}

describe.skipIf(!hasSharedFiles)("real press-box files", () => {
  const feed = useFeedFixture();

  async function postFile(fileName, query) {
    const { body } = await postStatcrewFile(
      feed.server,
      readFileSync(getSharedPath("feeds/statcrew", fileName)),
      query,
    );
    expect(body.results).toMatchObject([{ outcome: "applied" }]);
    return feed.getDetail(body.results[0]);
  }

  test("UC Davis at Texas", async () => {
    expect(summarizeGame(await postFile(TAS_FINAL))).toEqual({
      status: "Final",
      away: "baseball-uc-davis 1-2-1",
      home: "baseball-texas 9-11-3",
      winner: "Dylan Volantis",
    });
  });

  test("Indiana at North Carolina, game 2", async () => {
    const detail = await postFile(STATINPUT_FINAL);
    expect(detail.game.gameNumber).toBe(2);
    expect(summarizeGame(detail)).toEqual({
      status: "Final/11",
      away: "baseball-indiana 3-5-2",
      home: "baseball-north-carolina 4-8-1",
      winner: "Tom Chmielewski",
    });
  });

  test("the demo game goes from live to final", async () => {
    const { game } = await postFile(PRESTO_LIVE, { sport: "softball" });
    expect(game).toMatchObject({
      status: "live",
      awayRuns: 0,
      homeRuns: 8,
      inning: 5,
      half: "top",
      outs: 2,
      bases: [false, true, false],
    });
    const final = await postFile(PRESTO_FINAL, { sport: "softball" });
    expect(final.game).toMatchObject({ id: game.id, awayRuns: 1, homeRuns: 8 });
    expect(formatGameStatus(final.game)).toBe("Final/7");
  });

  test("batters are in lineup order and pitchers in order of appearance", async () => {
    const { box } = await postFile(STATINPUT_FINAL);
    const listNumbers = (type) =>
      box
        .filter((line) => line.side === "home" && line.type === type)
        .map((line) => line.number)
        .join(" ");
    expect(listNumbers("bat")).toBe("2 5 8 6 44 18 1 3 23 14 12");
    expect(listNumbers("pitch")).toBe("53 27 24 17 10");
  });

  describe.each([TAS_FINAL, STATINPUT_FINAL, PRESTO_FINAL])("%s", (fileName) => {
    test("the lines add up to the runs, hits and errors", async () => {
      const { game, box, fielding } = await postFile(fileName);
      for (const side of ["home", "away"]) {
        const addUp = (type, stat) =>
          sumBy([...box, ...fielding], (line) =>
            line.side === side && line.type === type ? line.stats[stat] : 0,
          );
        const { hits, errors } = game.lineScore[side];
        expect([addUp("bat", "R"), addUp("bat", "H"), addUp("field", "E")]).toEqual([
          game[`${side}Runs`],
          hits,
          errors,
        ]);
      }
    });

    test("the score rises to the final on exactly the plays that describe a run", async () => {
      const { game, plays } = await postFile(fileName);
      const countRuns = (play) => (play ? play.homeRuns + play.awayRuns : 0);
      const scoringPlays = plays.filter(
        (play, index) => countRuns(play) > countRuns(plays[index - 1]),
      );
      expect(scoringPlays).toEqual(plays.filter((play) => /scored|homered/.test(play.text)));
      expect(plays.at(-1)).toMatchObject({ homeRuns: game.homeRuns, awayRuns: game.awayRuns });
    });
  });
});
