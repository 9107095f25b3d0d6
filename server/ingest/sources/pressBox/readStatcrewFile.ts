import { sumBy } from "es-toolkit";

import { normalizePlayerName } from "@chalkline/core/players/playerName";
import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { Sport } from "@chalkline/core/games/sports";

import { isPregame, readInningBreak } from "./assumptions";
import { readLineScoreRow, removeUnplayedInning } from "./readLineScore";
import { readBoxLines, readRoster } from "./readPlayers";
import { listHalfInnings, readPlays } from "./readPlays";
import { readScoresheet } from "./readScoresheet";
import { readVenue } from "./readVenue";
import { parseXml, PressBoxFileError, type XmlElement } from "./xml";

export interface FileContext {
  /** Files do not state their sport. */
  sport: Sport;
  updatedAt?: string;
  receivedAt: Date;
}

function readTeam(game: XmlElement, sideCode: "V" | "H") {
  const element = game.listChildren("team").find((team) => team.readText("vh") === sideCode);
  const name = element?.readText("name");
  if (!element || !name)
    throw new PressBoxFileError(`it has no <team vh="${sideCode}"> with a name.`);
  const line = readLineScoreRow(element);
  const inningTotal = line.innings.length > 0 ? sumBy(line.innings, (runs) => runs ?? 0) : null;
  return {
    element,
    name,
    line,
    runs: element.findChild("linescore")?.readInteger("runs") ?? inningTotal,
  };
}

function readSituation(status: XmlElement): Partial<GameUpdate> {
  const isOccupied = (base: string) => status.readText(base) !== undefined;
  const readName = (role: string) => normalizePlayerName(status.readText(role) ?? "") || null;
  const sideCode = status.readText("vh");
  return {
    inning: status.readInteger("inning") || null,
    half: sideCode === undefined ? null : sideCode === "H" ? "bottom" : "top",
    balls: status.readInteger("b") ?? null,
    strikes: status.readInteger("s") ?? null,
    outs: status.readInteger("outs") ?? null,
    bases: [isOccupied("first"), isOccupied("second"), isOccupied("third")],
    batter: readName("batter"),
    pitcher: readName("pitcher"),
    statusNote: null,
    ...readInningBreak(status),
  };
}

/** `bsgame@generated` is ignored, because it can be wrong by months. */
function readUpdatedAt(game: XmlElement, receivedAt: Date): string {
  const epochSeconds = game.readInteger("lastmodified");
  return (epochSeconds ? new Date(epochSeconds * 1000) : receivedAt).toISOString();
}

function readGame(game: XmlElement, { sport, updatedAt, receivedAt }: FileContext): GameUpdate {
  const away = readTeam(game, "V");
  const home = readTeam(game, "H");
  const matchup = {
    ...readVenue(game),
    sport,
    home: home.name,
    away: away.name,
    updatedAt: updatedAt ?? readUpdatedAt(game, receivedAt),
    roster: [...readRoster(away.element, "away"), ...readRoster(home.element, "home")],
  };

  const halfInnings = listHalfInnings(game);
  const lineScore = { home: home.line, away: away.line };
  const plays = readPlays(halfInnings, lineScore);
  const box = [...readBoxLines(away.element, "away"), ...readBoxLines(home.element, "home")];
  const startedGame = {
    ...matchup,
    homeRuns: home.runs,
    awayRuns: away.runs,
    // A file that was exported without a section does not erase the stored one.
    plays: game.findChild("plays") ? plays : undefined,
    box: box.length > 0 ? box : undefined,
  };

  const status = game.findChild("status");
  if (status?.readFlag("complete")) {
    const finalLineScore = removeUnplayedInning(lineScore, halfInnings, box);
    const inningCount = finalLineScore.away.innings.length;
    const hasHomeBattedLast = typeof finalLineScore.home.innings[inningCount - 1] === "number";
    return {
      ...startedGame,
      status: "final",
      lineScore: finalLineScore,
      inning: inningCount || null,
      half: hasHomeBattedLast ? "bottom" : "top",
    };
  }
  if (isPregame(status, plays.length)) return { ...matchup, status: "scheduled" };
  return { ...startedGame, status: "live", lineScore, ...(status && readSituation(status)) };
}

/** Converts a `<bsgame>` file to a game update. Throws a `PressBoxFileError` if the file is unreadable. */
export function readStatcrewFile(xml: string, fileContext: FileContext): GameUpdate {
  const game = parseXml(xml, "bsgame");
  const update = readGame(game, fileContext);
  return { ...update, scoresheet: readScoresheet(game, update) };
}
