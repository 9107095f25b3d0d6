import {
  type AdminTournament,
  type Site,
  STATED_TEAM_COUNTS,
  type StatedSite,
} from "@chalkline/core/schemas/tournament";
import { findSeed } from "@chalkline/core/tournaments/progress";

function listRegionals({ regionals }: AdminTournament, { regionalIds }: Site): Site[] {
  return regionals.filter(({ id }) => regionalIds.includes(id));
}

/** What an admin or an import has stated of `site`, if anything. */
export function findStatedSite(tournament: AdminTournament, site: Site): StatedSite | undefined {
  const possibleIds = [site, ...listRegionals(tournament, site)].flatMap(({ teamIds }) => teamIds);
  return tournament.stated.sites.find(
    ({ stage, teamIds }) => stage === site.stage && teamIds.every((id) => possibleIds.includes(id)),
  );
}

/** A regional's teams in the order of its openers, or one team for each side of a super regional. */
function listDraftTeamIds(tournament: AdminTournament, site: Site): string[] {
  const openerIds = site.nodes.flatMap(({ round, teamIds }) => (round === 1 ? teamIds : []));
  const regionalIds = listRegionals(tournament, site).map(
    ({ winnerId, teamIds }) => winnerId ?? teamIds[0],
  );
  return [...new Set([...openerIds, ...site.teamIds, ...regionalIds])].flatMap((id) => id ?? []);
}

/** The form's first values: the teams of `site` as they show now, and whatever is stated of it. */
export function createSiteDraft(
  tournament: AdminTournament,
  stage: StatedSite["stage"],
  site: Site | undefined,
): StatedSite {
  const stated = site && findStatedSite(tournament, site);
  const teamIds = site
    ? listDraftTeamIds(tournament, site)
    : Array<string>(STATED_TEAM_COUNTS[stage]).fill("");
  return keepOwnTeams({
    nationalSeed: null,
    city: null,
    hostId: null,
    winnerId: null,
    ...stated,
    stage,
    teamIds,
    seeds: teamIds.map((teamId) => findSeed(stated, teamId)),
    hasOpeners: stage === "regional",
  });
}

/** Clears a host or a winner that is no longer one of the site's teams. */
export function keepOwnTeams(site: StatedSite): StatedSite {
  const keepId = (id: string | null) => site.teamIds.find((teamId) => teamId === id) ?? null;
  return { ...site, hostId: keepId(site.hostId), winnerId: keepId(site.winnerId) };
}
