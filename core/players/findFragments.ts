import { sortBy, uniq } from "es-toolkit";

import type { PlayerMerge } from "../schemas/playerAdmin";
import { buildSearchKey } from "../search/searchKey";
import { NAME_ORIGINS, type StatedName } from "./chooseName";
import { matchPlayers } from "./matchPlayers";
import { PlayerIndex } from "./playerIndex";
import { parsePlayerName } from "./playerName";

export interface Teammate extends StatedName {
  id: string;
  /** The sources that have an id for the player. */
  sourceKeys: string[];
  /** The players who are known to be someone else. */
  distinctIds: string[];
  entries: { season: number; number: string | null }[];
}

/** Two ids of one source in one season are two players. Some sources issue new ids every season. */
function areDistinct(first: Teammate, second: Teammate): boolean {
  const sharesSource = first.sourceKeys.some((key) => second.sourceKeys.includes(key));
  const sharesSeason = first.entries.some(({ season }) =>
    second.entries.some((entry) => entry.season === season),
  );
  return (sharesSource && sharesSeason) || first.distinctIds.includes(second.id);
}

function sortFullestFirst(teammates: Teammate[]): Teammate[] {
  const parsed = teammates.map((teammate) => ({ teammate, name: parsePlayerName(teammate.name) }));
  return sortBy(parsed, [
    ({ teammate }) => -NAME_ORIGINS.indexOf(teammate.nameOrigin),
    ({ name }) => -Number(name.hasGivenName),
    ({ name }) => -name.letters.length,
    ({ teammate }) => Number(teammate.id),
  ]).map(({ teammate }) => teammate);
}

/**
 * Finds the stored players of one team who would have been recognized as a teammate, had the
 * fullest names been reported first.
 */
export function findFragments(teammates: Teammate[]): PlayerMerge[] {
  const index = new PlayerIndex<{ kept: Teammate; members: Teammate[] }>();
  const merges: PlayerMerge[] = [];
  const listIdentities = ({ entries }: Teammate, name: string) =>
    entries.map((entry) => ({ name, nameKey: buildSearchKey(name), ...entry }));

  for (const teammate of sortFullestFirst(teammates)) {
    const [match, ...otherMatches] = uniq(
      listIdentities(teammate, teammate.name).flatMap((identity) =>
        matchPlayers(index, identity, ({ members }) =>
          members.every((member) => !areDistinct(teammate, member)),
        ),
      ),
    );
    const group =
      match && otherMatches.length === 0 ? match : { kept: teammate, members: [] as Teammate[] };
    group.members.push(teammate);
    if (group.kept !== teammate) merges.push({ keptId: group.kept.id, duplicateId: teammate.id });
    for (const identity of listIdentities(teammate, group.kept.name)) {
      index.addCandidate({ player: group, isAlias: false, ...identity });
    }
  }
  return merges;
}
