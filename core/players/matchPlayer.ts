const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** Seasons further apart than this belong to different careers, unless a source id links them. */
export const MAX_SEASON_GAP = 3;

/** Twelve characters, less a period or an apostrophe. */
const MIN_TRUNCATED_KEY_LENGTH = 11;

/** Puts the given name first: "Doe, Sam" is "Sam Doe", and "Doe, Jr., Sam" is "Sam Doe Jr.". */
export function normalizePlayerName(name: string): string {
  const [surname, ...parts] = name.split(",").map((part) => part.trim());
  // "JR" in capitals is a given name.
  const isSuffix = (part: string) => NAME_SUFFIX.test(part) && part !== "JR";
  const orderedParts = [
    ...parts.filter((part) => !isSuffix(part)),
    surname,
    ...parts.filter(isSuffix),
  ];
  return orderedParts.join(" ").replace(/\s+/g, " ").trim() || name;
}

/** Whether `shortKey` is `fullKey` without the given name, or with only its initial. */
function isAbbreviatedName(shortKey: string, fullKey: string): boolean {
  const hasInitial = shortKey[1] === " " && shortKey[0] === fullKey[0];
  const surname = hasInitial ? shortKey.slice(2) : shortKey;
  return fullKey.endsWith(` ${surname}`);
}

/**
 * Whether the search key `shortKey` may be a shortened form of `fullKey`: "sam doe" of
 * "samantha doe", or "k washingto", cut at 12 characters, of "kaelee washington".
 */
export function isShortenedName(shortKey: string, fullKey: string): boolean {
  if (shortKey.length >= fullKey.length) return false;
  if (isAbbreviatedName(shortKey, fullKey)) return true;
  const shortWords = shortKey.split(" ");
  const fullWords = fullKey.split(" ");
  return (
    shortWords.every((word, index) => fullWords[index]?.startsWith(word)) &&
    (shortWords.at(-1) === fullWords.at(-1) || shortKey.length >= MIN_TRUNCATED_KEY_LENGTH)
  );
}

/** A name and number under which a player appears on one team in one season. */
export interface PlayerIdentity {
  nameKey: string;
  number: string | null;
  season: number;
}

export interface PlayerCandidate<Player> extends PlayerIdentity {
  player: Player;
}

function findOnlyPlayer<Player>(candidates: PlayerCandidate<Player>[]): Player | undefined {
  const player = candidates[0]?.player;
  return candidates.every((candidate) => candidate.player === player) ? player : undefined;
}

/** Finds the player with `identity` among one team's players of the same and nearby seasons. */
export function matchPlayer<Player>(
  candidates: PlayerCandidate<Player>[],
  { nameKey, number, season }: PlayerIdentity,
): Player | undefined {
  const isNumberCompatible = (candidate: PlayerIdentity) =>
    number === null || candidate.number === null || candidate.number === number;

  const namesakes = candidates.filter((candidate) => candidate.nameKey === nameKey);
  const currentNamesakes = namesakes.filter((candidate) => candidate.season === season);
  const currentMatch =
    currentNamesakes.find((candidate) => candidate.number === number) ??
    currentNamesakes.find(isNumberCompatible);
  if (currentMatch) return currentMatch.player;

  const hasSameNumber = (candidate: PlayerIdentity) =>
    number !== null && candidate.number === number;
  const spellingVariants = candidates.filter((candidate) => {
    const isVariant = hasSameNumber(candidate) ? isShortenedName : isAbbreviatedName;
    return isVariant(nameKey, candidate.nameKey) || isVariant(candidate.nameKey, nameKey);
  });
  // A number can change between seasons. Within one season, another number is another player.
  const isReturning = (candidate: PlayerCandidate<Player>) =>
    Math.abs(candidate.season - season) <= MAX_SEASON_GAP &&
    !candidates.some(
      (other) =>
        other.player === candidate.player && other.season === season && !isNumberCompatible(other),
    );
  return (
    findOnlyPlayer(
      spellingVariants.filter(
        (candidate) => candidate.season === season && isNumberCompatible(candidate),
      ),
    ) ??
    findOnlyPlayer([...namesakes, ...spellingVariants].filter(hasSameNumber).filter(isReturning)) ??
    findOnlyPlayer(namesakes.filter(isReturning))
  );
}
