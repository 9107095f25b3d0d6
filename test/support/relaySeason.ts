/** The real 2026 softball season, as ncaa-api delivered it. */
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";
import { groupBy, uniqBy } from "es-toolkit";

import { buildScoreboardReply, buildScoreboardRow, buildScoreboardTeam } from "./ncaaApiReplies";
import { getScoreboardPath, SOFTBALL_RPI_PATH, startNcaaApiServer } from "./ncaaApiServer";
import { getSharedPath } from "./sharedFiles";

const SAVED_SCOREBOARD_DAYS = ["05-07", "05-16"];
const SAVED_PLAYS_GAME_ID = "6542954";

function readRelayText(name) {
  const bytes = readFileSync(getSharedPath("relay-2026", name));
  return (name.endsWith(".gz") ? gunzipSync(bytes) : bytes).toString();
}

export function readRelayJson(name) {
  return JSON.parse(readRelayText(name));
}

/** Only a final's teams, score and bracket mark were saved, so it has no start time or round title. */
function rebuildRow(final) {
  return buildScoreboardRow({
    id: final.game_id,
    home: buildScoreboardTeam(final.home, final.home, final.home_runs),
    away: buildScoreboardTeam(final.away, final.away, final.away_runs),
    gameState: "final",
    currentPeriod: "FINAL",
    startTime: "TBA",
    startTimeEpoch: "",
    bracketId: final.in_bracket === "1" ? 1 : "",
  });
}

function setScoreboards(source) {
  const finals = parse(readRelayText("softball-finals.csv.gz"), { columns: true });
  for (const [date, dayFinals] of Object.entries(groupBy(finals, (final) => final.date))) {
    const day = date.slice(5);
    const savedRows = SAVED_SCOREBOARD_DAYS.includes(day)
      ? readRelayJson(`scoreboard-${day}.json`).games.map(({ game }) => game)
      : [];
    const rows = uniqBy([...savedRows, ...dayFinals.map(rebuildRow)], (row) => row.gameID);
    source.setReply(getScoreboardPath(date), buildScoreboardReply(rows));
  }
}

/** Starts a stand-in with every scoreboard, the final RPI table and the details of Kansas's games. */
export async function startRelaySource() {
  const source = await startNcaaApiServer();
  setScoreboards(source);
  source.setReply(SOFTBALL_RPI_PATH, readRelayJson("softball-rpi.json"));
  for (const { gameId, info, box } of readRelayJson("kansas-games.json.gz")) {
    source.setReply(`/game/${gameId}`, info);
    source.setReply(`/game/${gameId}/boxscore`, box);
  }
  source.setReply(
    `/game/${SAVED_PLAYS_GAME_ID}/play-by-play`,
    readRelayJson(`kansas-plays-${SAVED_PLAYS_GAME_ID}.json`),
  );
  return source;
}
