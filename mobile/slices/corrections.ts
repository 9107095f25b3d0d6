import type {
  FeedHealth,
  MappedNameList,
  TeamMappingResult,
  UnknownTeamList,
} from "@chalkline/core/schemas/corrections";
import type { FeedResponse } from "@chalkline/core/schemas/feed";
import type { Sport } from "@chalkline/core/games/sports";

import { api } from "@/slices/api";

/** Everything that is derived from games. */
export const DERIVED_TAGS = [
  "Games",
  "Teams",
  "Players",
  "Rankings",
  "Standings",
  "Bracket",
] as const;

function getTeamNamePath(teamId: string): string {
  return `/admin/team-names/${encodeURIComponent(teamId)}`;
}

export const {
  useGetFeedHealthQuery,
  useUploadPressBoxFileMutation,
  useGetUnknownTeamsQuery,
  useMapTeamNameMutation,
  useGetMappedNamesQuery,
  useUndoTeamMappingMutation,
  useConfirmOpponentMutation,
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
    getMappedNames: build.query<MappedNameList, Sport>({
      query: (sport) => ({ url: "/admin/team-mappings", params: { sport } }),
      providesTags: ["Teams"],
    }),
    undoTeamMapping: build.mutation<null, string>({
      query: (unknownId) => ({ method: "DELETE", url: `${getTeamNamePath(unknownId)}/map` }),
      invalidatesTags: DERIVED_TAGS,
    }),
    confirmOpponent: build.mutation<null, string>({
      query: (teamId) => ({ method: "POST", url: `${getTeamNamePath(teamId)}/confirm` }),
      invalidatesTags: ["Teams"],
    }),
  }),
});
