import { mapValues, sortBy } from "es-toolkit";

import { parseInningsPitched } from "@chalkline/core/format/innings";
import type { BoxLineUpdate, PlayerReference } from "@chalkline/core/schemas/feed";
import type { Side } from "@chalkline/core/schemas/games";
import type {
  BattingStats,
  Decision,
  FieldingStats,
  PitchingStats,
} from "@chalkline/core/schemas/stats";

import type { XmlElement } from "./xml";

const BATTING_ATTRIBUTES: Record<keyof BattingStats, string> = {
  AB: "ab",
  R: "r",
  H: "h",
  "2B": "double",
  "3B": "triple",
  HR: "hr",
  RBI: "rbi",
  BB: "bb",
  IBB: "ibb",
  HBP: "hbp",
  SO: "so",
  SF: "sf",
  SH: "sh",
  SB: "sb",
  CS: "cs",
};

const PITCHING_ATTRIBUTES: Record<Exclude<keyof PitchingStats, "outs">, string> = {
  H: "h",
  R: "r",
  ER: "er",
  BB: "bb",
  SO: "so",
  HR: "hr",
  HBP: "hbp",
  WP: "wp",
  BK: "bk",
  BF: "bf",
  NP: "pitches",
};

const FIELDING_ATTRIBUTES: Record<keyof FieldingStats, string> = {
  PO: "po",
  A: "a",
  E: "e",
  DP: "indp",
  PB: "pb",
  SBA: "sba",
  CSB: "csb",
};

const CLASS_YEARS = ["Fr.", "So.", "Jr.", "Sr.", "Gr."];

/** The lineup spot of a player for whom a designated hitter bats. */
const NON_BATTING_SPOT = 10;

interface Player {
  element: XmlElement;
  reference: PlayerReference;
}

/** Files omit a statistic that is zero. */
function readStats<Name extends string>(
  element: XmlElement | undefined,
  attributes: Record<Name, string>,
): Record<Name, number> {
  return mapValues(attributes, (attribute) => element?.readInteger(attribute) ?? 0);
}

/** "JR", "Jr." and "3" are all "Jr.". */
function readClassYear(player: XmlElement): string | undefined {
  const text = player.readText("class");
  const key = text?.toLowerCase().replace(".", "");
  const isMatch = (year: string, index: number) =>
    key === year.slice(0, 2).toLowerCase() || key === String(index + 1);
  return CLASS_YEARS.find(isMatch) ?? text;
}

function listPlayers(team: XmlElement, side: Side): Player[] {
  return team.listChildren("player").flatMap((element) => {
    const name = element.readText("name") ?? element.readText("shortname");
    if (!name) return [];
    const reference = {
      side,
      name,
      number: element.readText("uni"),
      classYear: readClassYear(element),
    };
    return [{ element, reference }];
  });
}

function readAppearance({ element, reference }: Player) {
  return {
    ...reference,
    position: element.readText("pos")?.toUpperCase(),
    starter: element.readInteger("gs") === 1,
  };
}

function readBattingLines(players: Player[]): BoxLineUpdate[] {
  return players.flatMap((player) => {
    const stats = readStats(player.element.findChild("hitting"), BATTING_ATTRIBUTES);
    const spot = player.element.readInteger("spot") ?? 0;
    const hasBatted = (spot > 0 && spot < NON_BATTING_SPOT) || Object.values(stats).some(Boolean);
    return hasBatted ? [{ ...readAppearance(player), type: "bat", stats }] : [];
  });
}

/** A file can credit the winner with a save too, which the rules do not allow. */
function readDecision(pitching: XmlElement): Decision | null {
  if (pitching.readText("win")) return "W";
  if (pitching.readText("loss")) return "L";
  return pitching.readText("save") ? "S" : null;
}

function readOuts(pitching: XmlElement): number {
  const match = pitching.readPattern("ip", /^\d{0,2}(\.[012])?$/, 'innings such as "4.2"');
  return parseInningsPitched(match?.[0] ?? "0");
}

function readPitchingLines(players: Player[]): BoxLineUpdate[] {
  const stints = players.flatMap(({ element, reference }) =>
    element.listChildren("pitching").map((pitching) => ({ pitching, reference })),
  );
  return sortBy(stints, [({ pitching }) => pitching.readInteger("appear") ?? 0]).map(
    ({ pitching, reference }, index) => ({
      ...reference,
      type: "pitch",
      position: "P",
      starter: index === 0,
      decision: readDecision(pitching),
      stats: { outs: readOuts(pitching), ...readStats(pitching, PITCHING_ATTRIBUTES) },
    }),
  );
}

function readFieldingLine(player: Player): BoxLineUpdate {
  const stats = readStats(player.element.findChild("fielding"), FIELDING_ATTRIBUTES);
  return { ...readAppearance(player), type: "field", stats };
}

/** The lines of the players who played: batters in lineup order, pitchers in order of appearance. */
export function readBoxLines(team: XmlElement, side: Side): BoxLineUpdate[] {
  const players = sortBy(
    listPlayers(team, side).filter(({ element }) => element.readInteger("gp") !== 0),
    [
      ({ element }) => element.readInteger("spot") || Infinity,
      ({ element }) => element.readInteger("sub") ?? 0,
    ],
  );
  return [
    ...readBattingLines(players),
    ...readPitchingLines(players),
    ...players.map(readFieldingLine),
  ];
}

export function readRoster(team: XmlElement, side: Side): PlayerReference[] {
  return listPlayers(team, side).map(({ element, reference }) => ({
    ...reference,
    position: element.readText("rosterpos")?.toUpperCase(),
  }));
}
