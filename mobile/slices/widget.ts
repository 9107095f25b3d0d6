import { getLocalDate } from "@chalkline/core/format/dates";
import type { Game } from "@chalkline/core/schemas/games";
import { getTeamSport, type Sport, SPORTS } from "@chalkline/core/games/sports";
import { pickWidgetGames } from "@chalkline/core/games/widgetGames";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { AppThunk, RootState } from "@/app/store";
import { selectFollowedIds } from "@/slices/follows";
import { gamesApi } from "@/slices/games";
import { selectLatestGame } from "@/slices/latestGames";
import { teamDirectoryApi } from "@/slices/teamDirectory";
import { createTeamLookup } from "@/utils/teamLookup";
import { buildWidgetContent, type WidgetContent } from "@/widgets/widgetContent";

const { getScoreboard } = gamesApi.endpoints;
const { getTeamDirectory } = teamDirectoryApi.endpoints;

/** `forceRefetch` is the age in seconds from which a cached response is fetched again. */
const SCOREBOARD_OPTIONS = { subscribe: false, forceRefetch: 10 };
const DIRECTORY_OPTIONS = { subscribe: false, forceRefetch: 86_400 };

/** The selected sport, and the sports of followed teams. */
export function selectWidgetSports(state: RootState): Sport[] {
  const followedSports = [...selectFollowedIds(state, "team")].map(getTeamSport);
  return SPORTS.filter(
    (sport) => sport === state.preferences.sport || followedSports.includes(sport),
  );
}

function selectScoreboardQueries(state: RootState) {
  const date = getLocalDate(Date.now());
  return selectWidgetSports(state).map((sport) => getScoreboard.select({ sport, date })(state));
}

/** The combined state of the scoreboard requests. `fulfilledTimeStamp` is that of the oldest. */
export function selectWidgetRequestState(state: RootState) {
  const queries = selectScoreboardQueries(state);
  return {
    isFetching: queries.some((query) => query.isLoading),
    error: queries.find((query) => query.error)?.error,
    fulfilledTimeStamp:
      Math.min(...queries.map((query) => query.fulfilledTimeStamp ?? 0)) || undefined,
  };
}

/** The games on today's scoreboards, each in the newest state that any screen has loaded. */
function selectCandidateGames(state: RootState): Game[] {
  return selectScoreboardQueries(state)
    .flatMap((query) => query.data?.games ?? [])
    .map((game) => selectLatestGame(state, game));
}

function selectDirectories(state: RootState) {
  return SPORTS.map((sport) => getTeamDirectory.select({ sport })(state).data);
}

/** The widget's content from the query cache, or null until today's scoreboards have loaded. */
export const selectWidgetContent = createSelector(
  [
    selectCandidateGames,
    (state: RootState) => selectWidgetRequestState(state).fulfilledTimeStamp,
    selectDirectories,
    (state: RootState) => [...selectFollowedIds(state, "team")],
    (state: RootState) => state.preferences.sport,
  ],
  (candidateGames, fetchedAt, directories, followedIds, sport): WidgetContent | null => {
    if (fetchedAt === undefined) return null;
    const getTeam = createTeamLookup(directories.flatMap((directory) => directory?.teams ?? []));
    const games = pickWidgetGames(candidateGames, {
      now: Date.now(),
      sport,
      followedTeamIds: new Set(followedIds),
      getTeam,
    });
    return buildWidgetContent(games, getTeam, fetchedAt);
  },
  { memoize: lruMemoize, memoizeOptions: { equalityCheck: shallowEqual } },
);

/** Fetches what the widget shows. If a request fails, the cached response stays in use. */
export function loadWidgetContent(): AppThunk<Promise<WidgetContent | null>> {
  return async (dispatch, getState) => {
    const date = getLocalDate(Date.now());
    await Promise.all(
      selectWidgetSports(getState()).flatMap((sport) => [
        dispatch(getScoreboard.initiate({ sport, date }, SCOREBOARD_OPTIONS)),
        dispatch(getTeamDirectory.initiate({ sport }, DIRECTORY_OPTIONS)),
      ]),
    );
    return selectWidgetContent(getState());
  };
}
