import { hash } from "node:crypto";

import { capitalize, range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";

import { simulateGame } from "../../dev/server/simulator/simulateGame";
import { MAX_XML_BYTES } from "../../server/ingest/sources/pressBox/xmlBodies";
import { buildMatchups, BUSIEST_DATE } from "../bench/busiestDay";
import { buildSnapshot } from "./games";
import { buildHalfInning, buildStatcrewFile } from "./statcrewFiles";

const MAX_JSON_BYTES = 8 * 1024 * 1024;
const MATCHUPS = buildMatchups("baseball", 150);

/** The games of one `seriesIndex` are on dates of their own, so that each kind of post makes new games. */
function buildMatchup(index, seriesIndex) {
  const { sport, home, away } = MATCHUPS[index % MATCHUPS.length];
  const date = addDays(BUSIEST_DATE, 7 * seriesIndex + Math.floor(index / MATCHUPS.length));
  return { sourceId: `${date}/${index}`, sport, date, home, away };
}

function buildFinal(index, seriesIndex, details) {
  const result = { status: "final", homeRuns: 2, awayRuns: 1 };
  return buildSnapshot({ ...buildMatchup(index, seriesIndex), ...result, ...details });
}

function buildName(seed) {
  const letters = hash("sha256", seed, "base64").replace(/[^a-z]/gi, "");
  return `${capitalize(letters.slice(0, 5))} ${capitalize(letters.slice(5, 12))}`;
}

function buildPlayers(seed, count) {
  return range(count).map((index) => ({
    side: index % 2 ? "home" : "away",
    name: buildName(`${seed}/${index}`),
  }));
}

function buildLongPlayText(names, index) {
  const clauses = range(3).map(
    (offset) => `${names[(index + offset) % names.length]} advanced to third`,
  );
  return `${names[index % names.length]} singled to left field; ${clauses.join("; ")}.`;
}

/** A final with the most plays, box lines and roster entries that a game may have. */
export function buildLargestGame(index) {
  const players = buildPlayers(`box ${index}`, 400);
  const names = players.map((player) => player.name);
  return buildFinal(index, 1, {
    roster: buildPlayers(`bench ${index}`, 200),
    box: players.map((player) => ({ ...player, type: "bat", stats: { AB: 4, H: 1 } })),
    plays: range(1000).map((seq) => ({
      seq,
      inning: 1 + Math.floor(seq / 112),
      half: seq % 112 < 56 ? "top" : "bottom",
      text: buildLongPlayText(names, seq),
    })),
  });
}

/** Adds games until the post reaches the feed's limit on their number or on its size. */
function buildJsonPost(buildGame, maxGameCount = 1000) {
  const games = [];
  let byteCount = '{"games":[]}'.length;
  for (const index of range(maxGameCount)) {
    const json = JSON.stringify(buildGame(index));
    byteCount += Buffer.byteLength(json) + 1;
    if (byteCount > MAX_JSON_BYTES) break;
    games.push(json);
  }
  const body = Buffer.from(`{"games":[${games.join()}]}`);
  return { path: "/feed/games", contentType: "application/json", body };
}

function buildFilePost() {
  const names = buildPlayers("file", 100).map((player) => player.name);
  const xml = buildStatcrewFile({
    date: "2/20/2025",
    homePlayers: names
      .map((name) => `<player name="${name}" gp="1" spot="1"><hitting ab="2" h="1"/></player>`)
      .join(""),
    innings: range(10).map(() =>
      buildHalfInning(
        "H",
        0,
        range(100).map((index) => buildLongPlayText(names, index)),
      ),
    ),
  });
  const padding = "<a/>".repeat((MAX_XML_BYTES - Buffer.byteLength(xml)) / "<a/>".length);
  return {
    path: "/feed/statcrew?sport=baseball",
    contentType: "application/xml",
    body: Buffer.from(xml.replace("<plays>", `${padding}<plays>`)),
  };
}

const buildEmptyItems = (count) => Array(count).fill({});

/** The largest post of each kind that the feed accepts for reading. */
export const LARGE_POSTS = {
  "1,000 games with lists of {}": () =>
    buildJsonPost((index) =>
      buildFinal(index, 2, {
        plays: buildEmptyItems(1000),
        box: buildEmptyItems(400),
        roster: buildEmptyItems(200),
      }),
    ),
  "One game with 8 MB of {}": () =>
    buildJsonPost((index) => buildFinal(index, 2, { plays: buildEmptyItems(2_700_000) }), 1),
  "1,000 finals without details": () => buildJsonPost((index) => buildFinal(index, 2)),
  "8 MB of whole simulated games": () =>
    buildJsonPost((index) => simulateGame(buildMatchup(index, 3))),
  "A 1 MB press-box file with 1,000 plays": buildFilePost,
  "8 MB of the largest games": () => buildJsonPost(buildLargestGame),
  "1,000 games with 200 new names each": () =>
    buildJsonPost((index) =>
      buildFinal(index, 4, { roster: buildPlayers(`roster ${index}`, 200) }),
    ),
};
