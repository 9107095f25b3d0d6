import { maxBy, orderBy } from "es-toolkit";

import { calculateRpi } from "../rankings/rpi";
import { buildRpiSeason } from "../rankings/rpiSeason";
import { getOpponentId } from "../rankings/sites";
import type { StatedSite } from "../schemas/tournament";
import { REGIONAL_COUNT } from "../tournaments/formats";
import { groupConnectedGames, hasTeam, listTeamIds } from "./gameGroups";
import type { HomeParks } from "./homeParks";
import type { NationalRound } from "./nationalTournament";
import { groupRegionalGames } from "./regionalGroups";
import type { ScheduleGame } from "./scheduleGame";

/** Rates teams by the RPI without its weights for sites, which are not settled yet. */
function createStrengthRating(games: ScheduleGame[]): (teamId: string) => number {
  const finals = games.flatMap(({ status, date, homeId, awayId, homeRuns, awayRuns }) =>
    status === "final" && homeRuns !== null && awayRuns !== null
      ? { date, homeId, awayId, homeRuns, awayRuns, neutral: true, hostBatsFirst: false }
      : [],
  );
  // With every game neutral, both sports' formulas are the same.
  const ratings = calculateRpi("baseball", buildRpiSeason(finals, listTeamIds(finals)));
  const rpiByTeamId = new Map(ratings.map(({ teamId, rpi }) => [teamId, rpi]));
  return (teamId) => rpiByTeamId.get(teamId) ?? 0;
}

/** Narrows the teams of one site by each sign of a host that any of them shows, surest first. */
function listHostCandidates(
  siteGames: ScheduleGame[],
  statedSites: StatedSite[],
  homeParks: HomeParks,
): string[] {
  const listGames = (teamId: string) => siteGames.filter((game) => hasTeam(game, teamId));
  const hostSigns = [
    (teamId: string) => statedSites.some(({ hostId }) => hostId === teamId),
    (teamId: string) => !listGames(teamId).some((game) => game.reportedNeutral),
    (teamId: string) => siteGames.some((game) => homeParks.isHomePark(teamId, game.venue)),
    (teamId: string) =>
      statedSites.some(({ teamIds, seeds }) => seeds[teamIds.indexOf(teamId)] === 1),
    (teamId: string) => listGames(teamId)[0]?.homeId === teamId,
  ];
  let candidateIds = listTeamIds(siteGames);
  for (const showsSign of hostSigns) {
    if (candidateIds.some(showsSign)) candidateIds = candidateIds.filter(showsSign);
  }
  return candidateIds;
}

function findFirstOpponentId(games: ScheduleGame[], teamId: string): string {
  const opener = games.find((game) => hasTeam(game, teamId));
  return opener ? getOpponentId(opener, teamId) : teamId;
}

function groupBySite({ stage, games }: NationalRound, statedSites: StatedSite[]): ScheduleGame[][] {
  if (stage !== "regional") return groupConnectedGames(games);
  return groupRegionalGames(games, statedSites).map((group) => group.games);
}

/**
 * Maps each game of a regional or super regional to the id of the team that hosts its site. Until
 * a regional's two openers are linked, the one without the host maps to `null`.
 */
export function findTournamentHosts(
  rounds: NationalRound[],
  statedSites: StatedSite[],
  regularGames: ScheduleGame[],
  homeParks: HomeParks,
): Map<ScheduleGame, string | null> {
  const hostIds = new Map<ScheduleGame, string | null>();
  const hostedRounds = rounds.filter((round) => round.stage !== "world_series");
  if (hostedRounds.length === 0) return hostIds;

  const getStrength = createStrengthRating(regularGames);
  for (const round of hostedRounds) {
    const roundSites = statedSites.filter(({ stage }) => stage === round.stage);
    const sites = groupBySite(round, roundSites).flatMap((games) => {
      // The top seed opens against the weakest team.
      const hostId = maxBy(
        listHostCandidates(games, roundSites, homeParks),
        (teamId) => getStrength(teamId) - getStrength(findFirstOpponentId(games, teamId)),
      );
      if (hostId === undefined) return [];
      const isElsewhere = games.every((game) => homeParks.isElsewhere(hostId, game.venue));
      return { games, hostId, rating: isElsewhere ? 0 : getStrength(hostId) };
    });
    for (const [index, { games, hostId }] of orderBy(sites, ["rating"], ["desc"]).entries()) {
      const isUnlinkedOpener = index >= REGIONAL_COUNT && games.length === 1;
      for (const game of games) hostIds.set(game, isUnlinkedOpener ? null : hostId);
    }
  }
  return hostIds;
}
