import type { AdminGame } from "@chalkline/core/schemas/adminGames";
import type {
  FeedHealth,
  MergeSuggestionList,
  PlayerMerge,
  TeamMappingResult,
  UnknownTeamList,
} from "@chalkline/core/schemas/corrections";
import type { FeedResponse, GameCorrection } from "@chalkline/core/schemas/feed";
import type { Scoreboard } from "@chalkline/core/schemas/games";
import type { Sport } from "@chalkline/core/games/sports";

import { api } from "@/slices/api";

/** Everything that is derived from games. */
const DERIVED_TAGS = ["Games", "Teams", "Players", "Rankings", "Standings", "Bracket"] as const;

function getGamePath(gameId: string): string {
  return `/admin/games/${encodeURIComponent(gameId)}`;
}

function getTeamNamePath(teamId: string): string {
  return `/admin/team-names/${encodeURIComponent(teamId)}`;
}

export const {
  useGetFeedHealthQuery,
  useUploadPressBoxFileMutation,
  useGetHeldGamesQuery,
  useGetAdminGameQuery,
  useCorrectGameMutation,
  useReleaseCorrectionMutation,
  useGetUnknownTeamsQuery,
  useMapTeamNameMutation,
  useConfirmOpponentMutation,
  useGetMergeSuggestionsQuery,
  useMergePlayersMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getFeedHealth: build.query<FeedHealth, void>({
      query: () => ({ url: "/admin/feeds" }),
      providesTags: ["Games"],
    }),
    uploadPressBoxFile: build.mutation<FeedResponse, { sport: Sport; bytes: ArrayBuffer }>({
      query: ({ sport, bytes }) => ({
        method: "POST",
        url: "/admin/press-box-files",
        params: { sport },
        headers: { "Content-Type": "application/xml" },
        data: bytes,
      }),
      invalidatesTags: DERIVED_TAGS,
    }),
    getHeldGames: build.query<Scoreboard, Sport>({
      query: (sport) => ({ url: "/admin/corrections", params: { sport } }),
      providesTags: ["Games"],
    }),
    getAdminGame: build.query<AdminGame, string>({
      query: (gameId) => ({ url: getGamePath(gameId) }),
      providesTags: ["Games"],
      // The form must not open on a cached score.
      keepUnusedDataFor: 0,
    }),
    correctGame: build.mutation<AdminGame, { gameId: string; correction: GameCorrection }>({
      query: ({ gameId, correction }) => ({
        method: "PATCH",
        url: `${getGamePath(gameId)}/correction`,
        data: correction,
      }),
      invalidatesTags: DERIVED_TAGS,
    }),
    releaseCorrection: build.mutation<AdminGame, string>({
      query: (gameId) => ({ method: "DELETE", url: `${getGamePath(gameId)}/correction` }),
      invalidatesTags: ["Games"],
    }),
    getUnknownTeams: build.query<UnknownTeamList, Sport>({
      query: (sport) => ({ url: "/admin/team-names", params: { sport } }),
      providesTags: ["Teams"],
    }),
    mapTeamName: build.mutation<TeamMappingResult, { unknownId: string; teamId: string }>({
      query: ({ unknownId, teamId }) => ({
        method: "POST",
        url: `${getTeamNamePath(unknownId)}/map`,
        data: { teamId },
      }),
      invalidatesTags: DERIVED_TAGS,
    }),
    confirmOpponent: build.mutation<null, string>({
      query: (teamId) => ({ method: "POST", url: `${getTeamNamePath(teamId)}/confirm` }),
      invalidatesTags: ["Teams"],
    }),
    getMergeSuggestions: build.query<MergeSuggestionList, Sport>({
      query: (sport) => ({ url: "/admin/players/duplicates", params: { sport } }),
      providesTags: ["Players"],
    }),
    mergePlayers: build.mutation<null, PlayerMerge>({
      query: (data) => ({ method: "POST", url: "/admin/players/merge", data }),
      invalidatesTags: DERIVED_TAGS,
    }),
  }),
});
