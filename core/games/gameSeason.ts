import type { Stage } from "../schemas/games";

/** A game's date, with the labels that a source or an admin stated. */
export interface DatedGame {
  date: string;
  stage?: Stage | null;
  postseason?: boolean | null;
}

const FIRST_FALL_MONTH = 7;

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Whether `date` is from July to December. */
export function isFallDate(date: string): boolean {
  return Number(date.slice(5, 7)) >= FIRST_FALL_MONTH;
}

/** A fall game is an exhibition, unless it is stated to be in another stage or the postseason. */
export function isExhibition({ date, stage, postseason }: DatedGame): boolean {
  return stage ? stage === "exhibition" : isFallDate(date) && !postseason;
}

/** The season of a game whose source states none. A fall exhibition belongs to the next one. */
export function getGameSeason(game: DatedGame): number {
  return getYear(game.date) + (isFallDate(game.date) && isExhibition(game) ? 1 : 0);
}

/** Whether a source may state `season` for `game`. Any fall game may belong to the next season. */
export function isInSeason(game: DatedGame, season: number): boolean {
  return (
    season === getGameSeason(game) || (isFallDate(game.date) && season === getYear(game.date) + 1)
  );
}
