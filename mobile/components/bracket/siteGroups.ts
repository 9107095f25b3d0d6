import type { Site, Tournament } from "@chalkline/core/schemas/tournament";

/** The cards of one row. */
export interface SiteGroup {
  sites: Site[];
  /** Where the winners of the row's two regionals meet. */
  superRegional?: Site;
}

export function groupInTwos(sites: Site[]): SiteGroup[] {
  return sites.flatMap((_site, index) =>
    index % 2 === 0 ? { sites: sites.slice(index, index + 2) } : [],
  );
}

/** Arranges a round's sites in rows, keeping those with a followed team apart from the others. */
export function groupSites(
  { regionals, superRegionals }: Tournament,
  stage: "regional" | "super_regional",
  followedIds: ReadonlySet<string>,
): { followed: SiteGroup[]; others: SiteGroup[] } {
  const sites = stage === "regional" ? regionals : superRegionals;
  const pairs = superRegionals
    .map((superRegional) => ({
      superRegional,
      sites: sites.filter(({ id }) => superRegional.regionalIds.includes(id)),
    }))
    .filter((pair) => pair.sites.length > 0);
  const unpairedSites = sites.filter((site) => !pairs.some((pair) => pair.sites.includes(site)));

  const hasFollowedTeam = ({ teamIds }: Site) => teamIds.some((teamId) => followedIds.has(teamId));
  const listGroups = (isFollowed: boolean) => [
    ...pairs.filter((pair) => pair.sites.some(hasFollowedTeam) === isFollowed),
    ...groupInTwos(unpairedSites.filter((site) => hasFollowedTeam(site) === isFollowed)),
  ];
  return { followed: listGroups(true), others: listGroups(false) };
}
