import { getSurname } from "@chalkline/core/recaps/linkNames";
import type { Side } from "@chalkline/core/schemas/games";
import { buildPlayerKey } from "@chalkline/core/stats/boxScore";

import type { ScoringEvent } from "../facts/scoring";
import { OPPOSING_SIDES, type RecapInput } from "../recapInput";
import type { RecapLine, Score } from "../standouts";

/** FNV-1a, without its low bits, which mix poorly. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 8;
}

/** The higher figure first: "9-1". */
export function formatScore({ home, away }: Score): string {
  return `${Math.max(home, away)}-${Math.min(home, away)}`;
}

/** The word choices of one story. Its paragraphs must be written in reading order. */
export class Wording {
  /** The scoring play that the latest sentence ended with, to which "that" can refer. */
  lastDescribedEvent: ScoringEvent | undefined;
  private readonly mentionedPlayerKeys = new Set<string>();

  constructor(private readonly input: RecapInput) {}

  /** Varies between games, and is the same on every rewrite of one game. */
  choosePhrase(key: string, phrases: [string, ...string[]]): string {
    const { date, gameNumber, teams } = this.input;
    const hash = hashText([key, date, gameNumber, teams.home.name, teams.away.name].join());
    return phrases[hash % phrases.length] ?? phrases[0];
  }

  hasMentioned(line: RecapLine): boolean {
    return this.mentionedPlayerKeys.has(buildPlayerKey(line));
  }

  /** The full name on first mention, and the short name from then on. */
  mentionPlayer(line: RecapLine): string {
    if (this.hasMentioned(line)) return this.getShortName(line);
    this.mentionedPlayerKeys.add(buildPlayerKey(line));
    return line.name;
  }

  /** The surname, unless another player or a team in the game shares it. */
  getShortName(line: RecapLine): string {
    const surname = getSurname(line.name);
    const isShared = this.input.lines.some(
      (other) =>
        buildPlayerKey(other) !== buildPlayerKey(line) && getSurname(other.name) === surname,
    );
    const isTeamName = Object.values(this.input.teams).some(({ name }) => name === surname);
    return isShared || isTeamName ? line.name : surname;
  }

  getRankedName(side: Side): string {
    const { name, pollRank } = this.input.teams[side];
    return pollRank === null ? name : `No. ${pollRank} ${name}`;
  }

  /** "the Longhorns", or the team's name where the nickname is unknown or shared. */
  getNickname(side: Side): string {
    const { name, nickname } = this.input.teams[side];
    const otherNickname = this.input.teams[OPPOSING_SIDES[side]].nickname;
    // "The Tigers" could also mean the Fighting Tigers.
    const isShared = nickname?.split(" ").at(-1) === otherNickname?.split(" ").at(-1);
    return nickname && !isShared ? `the ${nickname}` : name;
  }
}
