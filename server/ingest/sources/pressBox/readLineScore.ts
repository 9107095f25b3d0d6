import { sortBy, sumBy } from "es-toolkit";

import type { BoxLineUpdate } from "@chalkline/core/schemas/feed";
import type { LineScore, Side } from "@chalkline/core/schemas/games";

import type { HalfInning } from "./readPlays";
import type { XmlElement } from "./xml";

/** `teamue` counts the runs that are earned against a reliever and unearned against the team. */
function readTeamEarnedRuns(team: XmlElement): Pick<LineScore[Side], "earnedRunsAllowed"> {
  const totals = team.findChild("totals")?.findChild("pitching");
  return totals?.readInteger("teamue") ? { earnedRunsAllowed: totals.readInteger("er") ?? 0 } : {};
}

export function readLineScoreRow(team: XmlElement): LineScore[Side] {
  const line = team.findChild("linescore");
  const innings = sortBy(line?.listChildren("lineinn") ?? [], [
    (inning) => inning.readInteger("inn"),
  ]);
  return {
    innings: innings.map((inning) =>
      inning.readText("score")?.toUpperCase() === "X"
        ? null
        : (inning.readInteger("score") ?? null),
    ),
    hits: line?.readInteger("hits") ?? 0,
    errors: line?.readInteger("errs") ?? 0,
    ...readTeamEarnedRuns(team),
  };
}

function hasAction({ element }: HalfInning): boolean {
  return element
    .listChildren("play")
    .some((play) => !play.findChild("sub") && !play.findChild("cmt"));
}

/** The last inning in which `side` batted, going by the plays and by the opposing pitchers' outs. */
function findLastBattedInning(side: Side, halfInnings: HalfInning[], box: BoxLineUpdate[]): number {
  const outCount = sumBy(box, (line) =>
    line.type === "pitch" && line.side !== side ? (line.stats.outs ?? 0) : 0,
  );
  const lastHalfInning = halfInnings.findLast((half) => half.side === side && hasAction(half));
  return Math.max(Math.ceil(outCount / 3), lastHalfInning?.inning ?? 0);
}

/** Removes the 0 that a finished game's line can show for an inning or half inning never played. */
export function removeUnplayedInning(
  { home, away }: LineScore,
  halfInnings: HalfInning[],
  box: BoxLineUpdate[],
): LineScore {
  const inningCount = findLastBattedInning("away", halfInnings, box);
  const extraInnings = [home, away].map((row) => row.innings.slice(inningCount));
  // A longer or scoring remainder means that the plays and pitching lines are incomplete.
  if (extraInnings.some((runs) => runs.length > 1 || runs[0])) return { home, away };

  const homeInningCount = findLastBattedInning("home", halfInnings, box);
  const homeInnings = home.innings.slice(0, inningCount);
  if (homeInningCount === inningCount - 1 && homeInnings[homeInningCount] === 0) {
    homeInnings[homeInningCount] = null;
  }
  return {
    home: { ...home, innings: homeInnings },
    away: { ...away, innings: away.innings.slice(0, inningCount) },
  };
}
