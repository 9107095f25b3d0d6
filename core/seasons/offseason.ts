import dayjs from "dayjs";

import { isFallDate } from "../games/gameSeason";
import { getSeasonOfDate } from "../games/sports";

export interface Offseason {
  nextSeason: number;
  /** The first game of `nextSeason`, or null while its schedule is unknown. */
  opening: { date: string; dayCount: number } | null;
}

/**
 * Returns `null` if `date` is within a season, which runs from its first game until it has a
 * champion or July begins. `gameDates` is ascending; fall exhibitions open no season.
 */
export function findOffseason(
  gameDates: readonly string[],
  date: string,
  hasChampion: boolean,
): Offseason | null {
  const listSpringDates = (season: number) =>
    gameDates.filter((gameDate) => getSeasonOfDate(gameDate) === season && !isFallDate(gameDate));
  const season = getSeasonOfDate(date);
  const seasonDates = listSpringDates(season);
  const hasBegun = seasonDates.some((gameDate) => gameDate <= date);
  const isOver =
    isFallDate(date) || (hasChampion && seasonDates.every((gameDate) => gameDate < date));
  if (hasBegun && !isOver) return null;

  const nextSeason = isOver ? season + 1 : season;
  const [openingDate] = listSpringDates(nextSeason);
  const opening = openingDate
    ? { date: openingDate, dayCount: dayjs(openingDate).diff(date, "day") }
    : null;
  return { nextSeason, opening };
}
