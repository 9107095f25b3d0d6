import { parsePlayerName, type PlayerName } from "./playerName";
import { buildNumberKey } from "./uniformNumbers";

/** A name cut to 12 characters keeps this many letters after an initial. */
const SURNAME_PREFIX_LENGTH = 8;

/**
 * A number or surname that more teammates share in one season identifies nobody. The limit also
 * makes the cost of a lookup independent of the size of the roster.
 */
const MAX_BUCKET_SIZE = 10;

/** A name and number under which a player appears on one team in one season. */
export interface PlayerIdentity {
  name: string;
  /** `buildSearchKey(name)` */
  nameKey: string;
  number: string | null;
  season: number;
}

export interface PlayerCandidate<Player> extends PlayerIdentity {
  player: Player;
  /** Whether this is a former spelling, rather than the player's name. */
  isAlias: boolean;
}

function buildExactKey({ season, nameKey, number }: PlayerIdentity): string {
  return `${season} ${nameKey}#${number ?? ""}`;
}

function listBucketKeys(name: PlayerName, number: string | null): string[] {
  const keys = name.splits.map(({ surname }) => surname.slice(0, SURNAME_PREFIX_LENGTH));
  keys.push(`=${name.letters}`);
  if (number !== null) keys.push(`#${buildNumberKey(number)}`);
  return keys;
}

function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (!value) map.set(key, (value = create()));
  return value;
}

/** The identities of one team's players, by number and by surname. */
export class PlayerIndex<Player> {
  private readonly candidatesByPlayer = new Map<Player, Set<PlayerCandidate<Player>>>();
  private readonly candidatesByExactKey = new Map<string, Set<PlayerCandidate<Player>>>();
  private readonly bucketsBySeason = new Map<
    number,
    Map<string, Map<PlayerCandidate<Player>, PlayerName>>
  >();
  /** Most box scores match exactly, so names are parsed only once a lookup needs the buckets. */
  private readonly unparsedCandidates = new Set<PlayerCandidate<Player>>();

  addCandidate(candidate: PlayerCandidate<Player>): void {
    getOrCreate(this.candidatesByPlayer, candidate.player, () => new Set()).add(candidate);
    getOrCreate(this.candidatesByExactKey, buildExactKey(candidate), () => new Set()).add(
      candidate,
    );
    this.unparsedCandidates.add(candidate);
  }

  removeCandidate(candidate: PlayerCandidate<Player>): void {
    this.candidatesByPlayer.get(candidate.player)?.delete(candidate);
    this.candidatesByExactKey.get(buildExactKey(candidate))?.delete(candidate);
    if (this.unparsedCandidates.delete(candidate)) return;
    for (const key of listBucketKeys(parsePlayerName(candidate.name), candidate.number)) {
      this.bucketsBySeason.get(candidate.season)?.get(key)?.delete(candidate);
    }
  }

  listPlayerCandidates(player: Player): PlayerCandidate<Player>[] {
    return [...(this.candidatesByPlayer.get(player) ?? [])];
  }

  /** Lists the first players with exactly this name, number and season. */
  listExactMatches(identity: PlayerIdentity): Player[] {
    const players: Player[] = [];
    for (const { player } of this.candidatesByExactKey.get(buildExactKey(identity)) ?? []) {
      if (players.push(player) === MAX_BUCKET_SIZE) break;
    }
    return players;
  }

  /** Finds the candidates of any season that share a number or a surname, with their parsed names. */
  findRelatedCandidates(
    name: PlayerName,
    number: string | null,
  ): Map<PlayerCandidate<Player>, PlayerName> {
    this.fillBuckets();
    const keys = listBucketKeys(name, number);
    const related = new Map<PlayerCandidate<Player>, PlayerName>();
    for (const buckets of this.bucketsBySeason.values()) {
      for (const key of keys) {
        const bucket = buckets.get(key);
        if (!bucket || bucket.size > MAX_BUCKET_SIZE) continue;
        for (const [candidate, candidateName] of bucket) related.set(candidate, candidateName);
      }
    }
    return related;
  }

  private fillBuckets(): void {
    for (const candidate of this.unparsedCandidates) {
      const name = parsePlayerName(candidate.name);
      const buckets = getOrCreate(this.bucketsBySeason, candidate.season, () => new Map());
      for (const key of listBucketKeys(name, candidate.number)) {
        getOrCreate(buckets, key, () => new Map()).set(candidate, name);
      }
    }
    this.unparsedCandidates.clear();
  }
}
