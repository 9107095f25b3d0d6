import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { buildTeamId, SPORTS, type Sport } from "@chalkline/core/games/sports";

import type { ChangeBus } from "../../platform/database/changeBus";
import type { Database } from "../../platform/database/schema";
import type { TeamRow } from "./tables";

type IndexedTeam = Pick<
  TeamRow,
  "id" | "sport" | "slug" | "name" | "nickname" | "aliases" | "divisionOne"
>;

/** Sources write "State" and "Saint" in full or as "St.". */
export function buildTeamKey(sport: Sport, name: string): string {
  return `${sport} ${buildSearchKey(name).replace(/\b(state|saint)\b/g, "st")}`;
}

/** Finds teams by id, slug, name or alias. Abbreviations are not unique, so they never match. */
export class TeamIndex {
  private readonly teamsById = new Map<string, IndexedTeam>();
  private readonly teamsByKey = new Map<string, Set<IndexedTeam>>();

  constructor(teams: IndexedTeam[]) {
    for (const team of teams) {
      this.teamsById.set(team.id, team);
      const fullName = `${team.name} ${team.nickname ?? ""}`;
      for (const name of [team.id, team.slug, team.name, fullName, ...team.aliases]) {
        const key = buildTeamKey(team.sport, name);
        this.teamsByKey.set(key, (this.teamsByKey.get(key) ?? new Set<IndexedTeam>()).add(team));
      }
    }
  }

  /** Returns no team for an unknown name, and several for an ambiguous one. */
  findTeams(sport: Sport, name: string): IndexedTeam[] {
    const teamWithSlug = this.teamsById.get(buildTeamId(sport, name));
    if (teamWithSlug?.divisionOne) return [teamWithSlug];
    const teams = [...(this.teamsByKey.get(buildTeamKey(sport, name)) ?? [])];
    const divisionOneTeams = teams.filter((team) => team.divisionOne);
    return divisionOneTeams.length > 0 ? divisionOneTeams : teams;
  }
}

export async function loadTeamIndex(database: Database): Promise<TeamIndex> {
  const teams = await database
    .selectFrom("teams")
    .select(["id", "sport", "slug", "name", "nickname", "aliases", "divisionOne"])
    .orderBy("id")
    .execute();
  return new TeamIndex(teams);
}

const cacheEntries = new WeakMap<ChangeBus, { index?: TeamIndex }>();

/** Like `loadTeamIndex`, but reuses the index until `changes` reports a change to the directory. */
export async function loadCachedTeamIndex(
  database: Database,
  changes: ChangeBus,
): Promise<TeamIndex> {
  if (!changes.isListening) return loadTeamIndex(database);
  let entry = cacheEntries.get(changes);
  if (!entry) {
    entry = {};
    cacheEntries.set(changes, entry);
    const topics = SPORTS.map((sport) => `directory:${sport}` as const);
    const unsubscribe = changes.subscribe(topics, () => {
      cacheEntries.delete(changes);
      unsubscribe();
    });
  }
  return (entry.index ??= await loadTeamIndex(database));
}
