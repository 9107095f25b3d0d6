import type { Game, GameStatus } from "@chalkline/core/schemas/games";

const CARD_COUNT_BEFORE_PROMPT = 3;

export type GameListRow = { key: string } & (
  | { type: "heading"; status: GameStatus; gameCount: number }
  | { type: "games"; games: Game[] }
  | { type: "teamPrompt" }
);

const TEAM_PROMPT_ROW: GameListRow = { type: "teamPrompt", key: "teamPrompt" };

function insertTeamPrompt(rows: GameListRow[], precedingGame: Game): GameListRow[] {
  return rows.flatMap((row) =>
    row.type === "games" && row.games.includes(precedingGame) ? [row, TEAM_PROMPT_ROW] : row,
  );
}

/** Lays out `games`, which are sorted by status, with a heading before each status. */
export function buildRows(
  games: readonly Game[],
  columnCount: number,
  hasTeamPrompt: boolean,
): GameListRow[] {
  const rows: GameListRow[] = [];
  for (const status of new Set(games.map((game) => game.status))) {
    const group = games.filter((game) => game.status === status);
    rows.push({ type: "heading", key: status, status, gameCount: group.length });
    for (let index = 0; index < group.length; index += columnCount) {
      const rowGames = group.slice(index, index + columnCount);
      rows.push({ type: "games", key: rowGames.map((game) => game.id).join(), games: rowGames });
    }
  }
  const precedingGame = games.slice(0, CARD_COUNT_BEFORE_PROMPT).at(-1);
  return hasTeamPrompt && precedingGame ? insertTeamPrompt(rows, precedingGame) : rows;
}

/** Whether `rows` has rows with `keys`, adjacent and in that order. */
export function hasAdjacentRows(rows: GameListRow[], keys: string[]): boolean {
  const startIndex = rows.findIndex((row) => row.key === keys[0]);
  return keys.every((key, index) => rows[startIndex + index]?.key === key);
}
