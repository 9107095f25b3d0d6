import { formatLongDate } from "../format/dates";
import type { LeaderCoverage, TeamCoverage } from "../schemas/coverage";
import type { StatCategory } from "../stats/playerRole";

/** A forfeit has no box score, and a box score can arrive after its final. */
const MIN_COVERED_SHARE = 0.9;

export function isMostlyCovered(coveredCount: number, gameCount: number): boolean {
  return coveredCount > MIN_COVERED_SHARE * gameCount;
}

export function hasMissingGames(coverage: TeamCoverage, category: StatCategory): boolean {
  return coverage[category].gameCount < coverage.finals.gameCount;
}

function findLastDate(spans: { lastDate: string | null }[]): string | null {
  let latestDate: string | null = null;
  for (const { lastDate } of spans) {
    if (lastDate !== null && (latestDate === null || lastDate > latestDate)) latestDate = lastDate;
  }
  return latestDate;
}

export function summarizeCoverage(teams: TeamCoverage[], category: StatCategory): LeaderCoverage {
  const lastDate = findLastDate(teams.map((team) => team[category]));
  const unrankedTeams = teams.filter(
    (team) => !isMostlyCovered(team[category].gameCount, team.finals.gameCount),
  );
  return {
    teamCount: teams.length,
    unrankedTeamCount: unrankedTeams.length,
    stopDate: lastDate === findLastDate(teams.map((team) => team.finals)) ? null : lastDate,
  };
}

/** Tells fans why teams are missing from the rate leaders. Null if none is. */
export function describeLeaderCoverage(
  { teamCount, unrankedTeamCount, stopDate }: LeaderCoverage,
  category: StatCategory,
): string | null {
  if (unrankedTeamCount === 0) return null;
  if (unrankedTeamCount < teamCount) {
    return `Rates leave out ${unrankedTeamCount} of ${teamCount} teams, whose ${category} stats are incomplete.`;
  }
  const gap = stopDate ? `stop on ${formatLongDate(stopDate)}` : "are missing for many games";
  return `These ${category} stats are incomplete: they ${gap}. Totals are partial, and no one is ranked in a rate.`;
}

/** Tells fans which of a team's games its stats cover. Null if they cover all, or none. */
export function describeTeamCoverage(
  coverage: TeamCoverage,
  category: StatCategory,
): string | null {
  const { gameCount, lastDate } = coverage[category];
  if (lastDate === null || !hasMissingGames(coverage, category)) return null;
  const stop =
    lastDate === coverage.finals.lastDate ? "" : `, and stop on ${formatLongDate(lastDate)}`;
  return `These ${category} stats are incomplete: they cover ${gameCount} of the team’s ${coverage.finals.gameCount} games${stop}.`;
}
