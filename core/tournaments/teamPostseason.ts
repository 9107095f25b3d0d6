import { findLoserId } from "../games/results";
import type { PostseasonRun, Site, TournamentSites } from "../schemas/tournament";
import { hasTeam } from "../seasons/gameGroups";
import { findWinnerId, type BracketGame } from "./bracketGames";
import { countSiteRecord, listSites } from "./progress";

function getSiteOutcome(site: Site, teamId: string): PostseasonRun["outcome"] {
  if (site.winnerId === teamId) return "won";
  if (!site.eliminatedIds.includes(teamId)) return null;
  return site.nodes.at(-1)?.teamIds.includes(teamId) ? "runner_up" : "eliminated";
}

/** Each round of the national tournament that a team has reached, earliest first. */
export function listNationalRuns(tournament: TournamentSites, teamId: string): PostseasonRun[] {
  return listSites(tournament)
    .filter(({ teamIds }) => teamIds.includes(teamId))
    .map((site) => ({
      stage: site.stage,
      event: site.name,
      siteId: site.id,
      outcome: getSiteOutcome(site, teamId),
      ...countSiteRecord(site, teamId),
    }));
}

/** A team's run in its conference's tournament, or `null` if it took no part. */
export function findConferenceRun(
  tournament: {
    name: string;
    games: BracketGame[];
    championId: string | null;
    titleGameId: string | null;
  },
  teamId: string,
): PostseasonRun | null {
  const { name, championId, titleGameId } = tournament;
  const games = tournament.games.filter((game) => hasTeam(game, teamId));
  if (games.length === 0 && championId !== teamId) return null;

  function getOutcome(): PostseasonRun["outcome"] {
    if (championId === null) return null;
    if (championId === teamId) return "won";
    return games.some(({ id }) => id === titleGameId) ? "runner_up" : "eliminated";
  }
  return {
    stage: "conference_tournament",
    event: name,
    siteId: null,
    outcome: getOutcome(),
    wins: games.filter((game) => findWinnerId(game) === teamId).length,
    losses: games.filter((game) => findLoserId(game) === teamId).length,
  };
}
