import type { Sport } from "../games/sports";
import type { NationalStage } from "../games/stages";
import type { Prize } from "../schemas/stakes";

export type Pair<Item> = [Item, Item];

/** A team that comes from the matchup whose first game is `slot`. */
export interface ResultSource {
  kind: "winner" | "loser";
  slot: number;
}
export type TeamSource = ResultSource | { kind: "entrant"; index: number };

/** Two teams that play until one of them has its `requiredWins`. */
export interface Matchup {
  /** The numbers of the games that it can take. */
  slots: [number, ...number[]];
  round: number;
  path: "winners" | "losers" | "final";
  sources: Pair<TeamSource>;
  requiredWins: Pair<number>;
  name?: string;
  prize?: Prize;
}

export interface Format {
  roundNames: string[];
  /** Each follows its sources, and the last one decides the bracket. */
  matchups: Matchup[];
}

export const REGIONAL_COUNT = 16;
export const REGIONAL_TEAM_COUNT = 4;
export const WORLD_SERIES_TEAM_COUNT = 8;
export const OPENER_COUNT = WORLD_SERIES_TEAM_COUNT / 2;
/** The seeds of a regional's entrants: the visitor and the home team of each opener. */
export const SEEDS_IN_OPENER_ORDER = [4, 1, 3, 2];

const takeEntrant = (index: number): TeamSource => ({ kind: "entrant", index });
const takeWinner = (slot: number): TeamSource => ({ kind: "winner", slot });
const takeLoser = (slot: number): TeamSource => ({ kind: "loser", slot });

const SINGLE_GAME: Pair<number> = [1, 1];
/** The first team is unbeaten, so the second has to beat it twice. */
const DOUBLE_ELIMINATION_FINAL: Pair<number> = [1, 2];
const BEST_OF_THREE: Pair<number> = [2, 2];

function defineGame(
  slot: number,
  round: number,
  path: Matchup["path"],
  ...sources: Pair<TeamSource>
): Matchup {
  return { slots: [slot], round, path, sources, requiredWins: SINGLE_GAME };
}

function defineOpener(slot: number): Matchup {
  return defineGame(slot, 1, "winners", takeEntrant(2 * slot - 2), takeEntrant(2 * slot - 1));
}

const REGIONAL: Format = {
  roundNames: ["Openers", "Second round", "Elimination", "Regional final"],
  matchups: [
    ...[1, 2].map(defineOpener),
    defineGame(3, 2, "losers", takeLoser(1), takeLoser(2)),
    defineGame(4, 2, "winners", takeWinner(1), takeWinner(2)),
    defineGame(5, 3, "losers", takeLoser(4), takeWinner(3)),
    {
      slots: [6, 7],
      round: 4,
      path: "final",
      sources: [takeWinner(4), takeWinner(5)],
      requiredWins: DOUBLE_ELIMINATION_FINAL,
      prize: "super_regional",
    },
  ],
};

const SUPER_REGIONAL: Format = {
  roundNames: ["Best of 3"],
  matchups: [
    {
      slots: [1, 2, 3],
      round: 1,
      path: "final",
      sources: [takeEntrant(0), takeEntrant(1)],
      requiredWins: BEST_OF_THREE,
      prize: "world_series",
    },
  ],
};

function defineWorldSeries(loserInGame9: TeamSource, loserInGame10: TeamSource): Format {
  const poolFinal = {
    round: 4,
    path: "winners",
    requiredWins: DOUBLE_ELIMINATION_FINAL,
    prize: "finals",
  } as const;
  return {
    roundNames: ["Openers", "Second round", "Elimination", "Semifinals", "Finals · Best of 3"],
    matchups: [
      ...[1, 2, 3, 4].map(defineOpener),
      defineGame(5, 2, "losers", takeLoser(1), takeLoser(2)),
      defineGame(6, 2, "losers", takeLoser(3), takeLoser(4)),
      defineGame(7, 2, "winners", takeWinner(1), takeWinner(2)),
      defineGame(8, 2, "winners", takeWinner(3), takeWinner(4)),
      defineGame(9, 3, "losers", loserInGame9, takeWinner(5)),
      defineGame(10, 3, "losers", loserInGame10, takeWinner(6)),
      { ...poolFinal, name: "Pool 1", slots: [11, 13], sources: [takeWinner(7), takeWinner(9)] },
      { ...poolFinal, name: "Pool 2", slots: [12, 14], sources: [takeWinner(8), takeWinner(10)] },
      {
        name: "Finals",
        slots: [15, 16, 17],
        round: 5,
        path: "final",
        sources: [takeWinner(11), takeWinner(12)],
        requiredWins: BEST_OF_THREE,
        prize: "national_title",
      },
    ],
  };
}

/** In softball, the losers of games 7 and 8 change pools. */
const WORLD_SERIES: Record<Sport, Format> = {
  baseball: defineWorldSeries(takeLoser(7), takeLoser(8)),
  softball: defineWorldSeries(takeLoser(8), takeLoser(7)),
};

export function getFormat(sport: Sport, stage: NationalStage): Format {
  if (stage === "world_series") return WORLD_SERIES[sport];
  return stage === "regional" ? REGIONAL : SUPER_REGIONAL;
}

export function getMatchup({ matchups }: Format, slot: number): Matchup {
  const matchup = matchups.find(({ slots }) => slots.includes(slot));
  if (!matchup) throw new RangeError(`The format has no slot ${slot}.`);
  return matchup;
}

/** The matchup that the winner or the loser of `matchup` plays next, if any. */
export function findNextMatchup(
  { matchups }: Format,
  matchup: Matchup,
  kind: ResultSource["kind"],
): Matchup | undefined {
  return matchups.find(({ sources }) =>
    sources.some((source) => source.kind === kind && source.slot === matchup.slots[0]),
  );
}
