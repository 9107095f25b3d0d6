import type { Sport } from "@chalkline/core/games/sports";
import type {
  MergeHistoryPage,
  MergeRequest,
  MergeSuggestionPage,
  PlayerMerge,
  PlayerRename,
  SuggestionKind,
} from "@chalkline/core/schemas/playerAdmin";

import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";

/** Everything that shows a player's name. */
const PLAYER_TAGS = ["Games", "Teams", "Players"] as const;

export const {
  useListMergeSuggestionsInfiniteQuery,
  useListPlayerMergesInfiniteQuery,
  useMarkPlayersDistinctMutation,
  useMergePlayerPagesMutation,
  useUndoPlayerMergeMutation,
  useRenamePlayerMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listMergeSuggestions: build.infiniteQuery<
      MergeSuggestionPage,
      { sport: Sport; kind: SuggestionKind },
      number
    >({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg, pageParam: offset }) => ({
        url: "/admin/players/duplicates",
        params: { ...queryArg, offset },
      }),
      providesTags: ["Players"],
    }),
    listPlayerMerges: build.infiniteQuery<MergeHistoryPage, Sport, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg: sport, pageParam: offset }) => ({
        url: "/admin/players/merges",
        params: { sport, offset },
      }),
      providesTags: ["Players"],
    }),
    markPlayersDistinct: build.mutation<null, PlayerMerge>({
      query: (data) => ({ method: "POST", url: "/admin/players/distinct", data }),
      invalidatesTags: ["Players"],
    }),
    mergePlayerPages: build.mutation<null, MergeRequest>({
      query: (data) => ({ method: "POST", url: "/admin/players/merge", data }),
      invalidatesTags: PLAYER_TAGS,
    }),
    undoPlayerMerge: build.mutation<null, string>({
      query: (duplicateId) => ({
        method: "DELETE",
        url: `/admin/players/merges/${encodeURIComponent(duplicateId)}`,
      }),
      invalidatesTags: PLAYER_TAGS,
    }),
    renamePlayer: build.mutation<null, PlayerRename & { id: string }>({
      query: ({ id, ...data }) => ({
        method: "PUT",
        url: `/admin/players/${encodeURIComponent(id)}/name`,
        data,
      }),
      invalidatesTags: PLAYER_TAGS,
    }),
  }),
});
