import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";

import { readBoxScore } from "../../server/ingest/sources/nationalFeed/readers/boxScore";
import { getSharedPath } from "./sharedFiles";

function readSharedFile(...segments) {
  const bytes = readFileSync(getSharedPath(...segments));
  return segments.at(-1).endsWith(".gz") ? gunzipSync(bytes) : bytes;
}

export function readSharedRows(...segments) {
  return parse(readSharedFile(...segments), { columns: true });
}

/** Each team's part of the national feed's 56 Kansas box scores, in date order. */
export function readKansasBoxScores() {
  const games = JSON.parse(readSharedFile("relay-2026", "kansas-games.json.gz"));
  return games.flatMap(({ date, box: response }) => {
    const { box, roster } = readBoxScore(response, { home: 99, away: 99 });
    return response.teams.map(({ seoname, isHome }) => {
      const isOnSide = ({ side }) => side === (isHome ? "home" : "away");
      return { date, slug: seoname, lines: box.filter(isOnSide), roster: roster.filter(isOnSide) };
    });
  });
}
