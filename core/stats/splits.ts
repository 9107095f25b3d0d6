import type { Sport } from "../games/sports";
import type { Split, Splits } from "../schemas/playerStats";
import { countPlateAppearances } from "./playerRole";
import { RECENT_GAME_COUNT } from "./recentForm";
import { calculateSeasonBatting, calculateSeasonLines } from "./seasonStats";
import type { PlayerAppearance } from "./teamSeason";

export interface SplitAppearance extends PlayerAppearance {
  site: "home" | "away" | "neutral";
  conferenceGame: boolean | null;
}

function groupBySplit(lines: SplitAppearance[]): [Split, SplitAppearance[]][] {
  return [
    ["home", lines.filter((line) => line.site === "home")],
    ["away", lines.filter((line) => line.site === "away")],
    ["neutral", lines.filter((line) => line.site === "neutral")],
    ["conference", lines.filter((line) => line.conferenceGame)],
    ["nonConference", lines.filter((line) => !line.conferenceGame)],
    ["lastTen", lines.slice(-RECENT_GAME_COUNT)],
  ];
}

/** Splits one player's `lines`, which are in playing order. */
export function calculateSplits(lines: SplitAppearance[], sport: Sport): Splits {
  const battingLines = lines.filter((line) => line.type === "bat");
  const pitchingLines = lines.filter((line) => line.type === "pitch");
  const batting = groupBySplit(battingLines).map(([split, group]) => ({
    split,
    line: calculateSeasonBatting(group.map((line) => line.stats)),
  }));
  batting.push({
    split: "risp",
    line: calculateSeasonBatting(battingLines.flatMap((line) => line.rispStats ?? [])),
  });
  const pitching = groupBySplit(pitchingLines).map(([split, group]) => ({
    split,
    line: calculateSeasonLines(group, sport).pitching,
  }));
  return {
    batting: batting.filter(({ line }) => line.G > 0),
    pitching: pitching.filter(({ line }) => line.G > 0),
    missingRispCount: battingLines.filter(
      (line) => line.rispStats === null && countPlateAppearances(line.stats) > 0,
    ).length,
  };
}
