import { compareNames, type NameRelation } from "./compareNames";
import type { PlayerIdentity, PlayerIndex } from "./playerIndex";
import { parsePlayerName } from "./playerName";
import { isSameNumber } from "./uniformNumbers";

/** Seasons further apart than this belong to different careers, unless a source id links them. */
export const MAX_SEASON_GAP = 3;

/** What a candidate has in common with the identity that is looked up. */
interface Evidence {
  relation: NameRelation;
  hasGivenName: boolean;
  isSameSeason: boolean;
  number: "same" | "unknown" | "different";
}

/** Strongest first. A number can change between seasons, but within one it tells players apart. */
const MATCH_RULES: ((evidence: Evidence) => boolean)[] = [
  ({ isSameSeason, number, relation }) => isSameSeason && number === "same" && relation === "same",
  ({ isSameSeason, number }) => isSameSeason && number === "same",
  ({ isSameSeason, relation, hasGivenName }) => isSameSeason && relation === "same" && hasGivenName,
  ({ isSameSeason, relation }) => isSameSeason && relation !== "similar",
  ({ number, relation }) => number === "same" && relation === "same",
  ({ relation, hasGivenName }) => relation === "same" && hasGivenName,
  ({ number }) => number === "same",
  ({ number, relation }) => number === "unknown" && relation === "same",
];

function compareNumbers(first: string | null, second: string | null): Evidence["number"] {
  if (first === null || second === null) return "unknown";
  return isSameNumber(first, second) ? "same" : "different";
}

/**
 * Lists the players in `index` whom the strongest evidence ties to `identity`. More than one means
 * that the identity is ambiguous.
 */
export function matchPlayers<Player>(
  index: PlayerIndex<Player>,
  identity: PlayerIdentity,
  isEligible: (player: Player, relation: NameRelation) => boolean = () => true,
): Player[] {
  const name = parsePlayerName(identity.name);
  const hasOtherNumber = (player: Player) =>
    index
      .listPlayerCandidates(player)
      .filter(({ season }) => season === identity.season)
      .some(({ number }) => compareNumbers(number, identity.number) === "different");

  const matches: (Evidence & { player: Player })[] = [];
  for (const [candidate, candidateName] of index.findRelatedCandidates(name, identity.number)) {
    const { player, season, isAlias } = candidate;
    const isSameSeason = season === identity.season;
    const number = compareNumbers(candidate.number, identity.number);
    if (Math.abs(season - identity.season) > MAX_SEASON_GAP) continue;
    if (isSameSeason ? number === "different" : hasOtherNumber(player)) continue;

    const relation = compareNames(name, candidateName)?.relation;
    if (!relation || !isEligible(player, relation)) continue;
    // Ann Doe's former spelling "Doe" must not make her Bea Doe.
    if (isAlias && relation !== "same" && !candidateName.hasGivenName) continue;
    matches.push({ player, relation, isSameSeason, number, hasGivenName: name.hasGivenName });
  }
  const rule = MATCH_RULES.find((isMatch) => matches.some(isMatch));
  return rule ? [...new Set(matches.filter(rule).map(({ player }) => player))] : [];
}
