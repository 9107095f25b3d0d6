const NAME_SUFFIX = /,? (Jr|Sr|II|III|IV)\.?$/;
/** A capitalized word that does not start its sentence, as in "coach Jay ". */
const PRECEDING_PROPER_NOUN = /[^.!?:\s] \p{Lu}\p{L}* $/u;
const FOLLOWING_PROPER_NOUN = /^ (?!\p{L}+day\b)\p{Lu}/u;

export type LinkTarget = { type: "player" | "team"; id: string };

export interface LinkedSpan {
  text: string;
  target?: LinkTarget;
}

export interface RecapNames {
  /** A two-way player may be listed twice. */
  players: { playerId: string | null; name: string }[];
  gameTeams: { id: string; name: string; short: string; nickname: string | null }[];
  otherTeams: { id: string; name: string }[];
}

/** A name of three words stays whole: its middle word may belong to either part. */
export function getSurname(name: string): string {
  const [, surname, ...otherWords] = name.replace(NAME_SUFFIX, "").split(" ");
  return surname && otherWords.length === 0 ? surname : name;
}

/** Maps each name to its target, or to undefined if several ids share it or its id is null. */
function indexNames(type: LinkTarget["type"], entries: [name: string | null, id: string | null][]) {
  const targets = new Map<string, LinkTarget | undefined>();
  for (const [name, id] of entries) {
    if (!name) continue;
    const isShared = targets.has(name) && targets.get(name)?.id !== id;
    targets.set(name, id === null || isShared ? undefined : { type, id });
  }
  return targets;
}

/** Whether the name from `start` to `end` is part of a longer one, as in "Auburn Regional". */
function isPartOfLongerName(text: string, start: number, end: number): boolean {
  const mayEndSentence = text[end - 1] === ".";
  return (
    PRECEDING_PROPER_NOUN.test(text.slice(0, start)) ||
    (!mayEndSentence && FOLLOWING_PROPER_NOUN.test(text.slice(end)))
  );
}

/**
 * Creates a function that splits a paragraph into spans and links the first mention of each of
 * `names`. It reads plain text, so it serves edited recaps too. An ambiguous name gets no link.
 */
export function createNameLinker({ players, gameTeams, otherTeams }: RecapNames) {
  // A later entry replaces an earlier one: in a game without Rice University, "Rice" is a player.
  const targets = new Map([
    ...indexNames(
      "team",
      otherTeams.map(({ name, id }) => [name, id]),
    ),
    ...indexNames(
      "player",
      players.map(({ name, playerId }) => [getSurname(name), playerId]),
    ),
    ...indexNames(
      "player",
      players.map(({ name, playerId }) => [name, playerId]),
    ),
    ...(["nickname", "short", "name"] as const).flatMap((field) => [
      ...indexNames(
        "team",
        gameTeams.map((team) => [team[field], team.id]),
      ),
    ]),
  ]);
  const alternatives = [...targets.keys()]
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  const pattern = new RegExp(`(?<![\\p{L}-])(?:${alternatives.join("|")})(?![\\p{L}-])`, "gu");

  return (paragraph: string): LinkedSpan[] => {
    const spans: LinkedSpan[] = [];
    let end = 0;
    for (const { 0: name, index } of paragraph.matchAll(pattern)) {
      const target = targets.get(name);
      if (!target || isPartOfLongerName(paragraph, index, index + name.length)) continue;
      if (spans.some((span) => span.target?.id === target.id)) continue;
      spans.push({ text: paragraph.slice(end, index) }, { text: name, target });
      end = index + name.length;
    }
    return [...spans, { text: paragraph.slice(end) }].filter(({ text }) => text !== "");
  };
}
