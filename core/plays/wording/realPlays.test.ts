import { readdirSync, readFileSync } from "node:fs";

import { beforeAll, describe, expect, test } from "vitest";

import { readPlays } from "../../../server/ingest/sources/nationalFeed/readers/plays";
import { readStatcrewFile } from "../../../server/ingest/sources/pressBox/readStatcrewFile";
import { readRelayJson } from "../../../test/support/relaySeason";
import { readRealGames } from "../../../test/support/scorebookGames";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { buildScorebook } from "../buildScorebook";
import { comparePlays } from "../halfInnings";
import { describePlays } from "./describePlays";

const SCORER_CODE =
  /\(\d-\d|\b(?:to|by|the) (?:p|c|[123]b|ss|[lcr]f)\b|\b(?:SAC|SF|null|undefined)\b|RBI|3a /;

const isSampledGame = (gameId) => gameId % 40 === 0;

function readPressBoxGames() {
  return readdirSync(getSharedPath("feeds/statcrew")).map((fileName) => {
    const xml = readFileSync(getSharedPath("feeds/statcrew", fileName), "utf8");
    return readStatcrewFile(xml, { sport: "baseball", receivedAt: new Date() });
  });
}

function readRelayGames() {
  const plays = readPlays(readRelayJson("kansas-plays-6542954.json"), { home: 12, away: 2 });
  return [{ sport: "softball", status: "final", box: [], plays }];
}

function describeGame(game) {
  const plays = game.plays.toSorted(comparePlays);
  const events = buildScorebook(game).events.map((event, index) => ({
    ...event,
    text: plays[index].text,
  }));
  return describePlays(events).map((spans, index) => ({
    event: events[index],
    description: spans.map(({ text }) => text).join(""),
  }));
}

describe.skipIf(!hasSharedFiles).each([
  ["baseball imports", () => readRealGames("baseball", isSampledGame)],
  ["softball imports", () => readRealGames("softball", isSampledGame)],
  ["press-box files", readPressBoxGames],
  ["the national feed", readRelayGames],
])("the plays of %s", (_dialect, readGames) => {
  let plays;
  beforeAll(() => {
    plays = readGames()
      .flatMap(describeGame)
      .filter(({ event }) => !event.isPartial && (event.moves.length > 0 || event.substitution));
  });
  const listFaults = (isFaulty) =>
    plays.filter(isFaulty).map(({ event, description }) => [event.text, description]);

  test("have no scorer's code", () => {
    expect(plays.length).toBeGreaterThan(50);
    expect(listFaults(({ description }) => SCORER_CODE.test(description))).toEqual([]);
  });

  test("are sentences without gaps", () => {
    expect(listFaults(({ description }) => / [ .;,]|[^.]$/.test(description))).toEqual([]);
  });

  test("tell of a run exactly if one scored", () => {
    const runWords = /\b(?:scored|homered|home run|grand slam|stole home)\b/;
    expect(
      listFaults(({ event, description }) => runWords.test(description) !== event.runsScored > 0),
    ).toEqual([]);
  });
});
