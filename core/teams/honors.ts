import { isCountedFinal } from "../games/results";
import { summarizeFinals } from "../games/teamScore";
import type { TeamDetail } from "../schemas/teams";

const MIN_NOTABLE_STREAK = 8;

export interface Honor {
  kind: "poll" | "streak";
  label: string;
}

function findPollHonor({ team, rankingHistory }: TeamDetail): Honor | null {
  const ranks = rankingHistory.flatMap(({ pollRank }) => pollRank ?? []);
  const bestRank = Math.min(...ranks);
  if (bestRank === 1) {
    const weekCount = ranks.filter((rank) => rank === 1).length;
    return { kind: "poll", label: `No. 1 for ${weekCount} ${weekCount === 1 ? "week" : "weeks"}` };
  }
  const hasFallen = bestRank < (team.pollRank ?? Infinity);
  return hasFallen ? { kind: "poll", label: `Peaked at No. ${bestRank}` } : null;
}

function findStreakHonor({ team, schedule }: TeamDetail): Honor | null {
  const { outcomes } = summarizeFinals(schedule.filter(isCountedFinal), team.id);
  let streakLength = 0;
  let longestLength = 0;
  for (const outcome of outcomes) {
    streakLength = outcome === "W" ? streakLength + 1 : 0;
    longestLength = Math.max(longestLength, streakLength);
  }
  if (longestLength < MIN_NOTABLE_STREAK) return null;
  return { kind: "streak", label: `Best streak: ${longestLength} wins` };
}

/** The highlights of a team's season, other than its tournament titles. */
export function listHonors(detail: TeamDetail): Honor[] {
  return [findPollHonor(detail), findStreakHonor(detail)].filter((honor) => honor !== null);
}
