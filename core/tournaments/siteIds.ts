import { getTeamSport, type Sport } from "../games/sports";

/** "baseball-2025" for the World Series, and "baseball-2025-regional-lsu" for an earlier site. */
export function buildSiteId(
  { sport, season }: { sport: Sport; season: number },
  site?: { round: "regional" | "super"; teamIds: string[] },
): string {
  if (!site) return `${sport}-${season}`;
  // The first team by id stays the same when the host or the order of the openers changes.
  const [firstTeamId = ""] = [...site.teamIds].sort();
  return `${sport}-${season}-${site.round}-${firstTeamId.replace(`${sport}-`, "")}`;
}

export function parseSiteId(siteId: string): { sport: Sport; season: number | undefined } {
  return { sport: getTeamSport(siteId), season: Number(siteId.split("-")[1]) || undefined };
}

export function buildNodeId(siteId: string, slot: number): string {
  return `${siteId}-g${slot}`;
}

export function getNodeSiteId(nodeId: string): string {
  return nodeId.replace(/-g\d+$/, "");
}
