import type { FollowedGames } from "@chalkline/core/schemas/follows";

import { api } from "@/slices/api";

const followedGamesApi = api.enhanceEndpoints({ addTagTypes: ["FollowedGames"] }).injectEndpoints({
  endpoints: (build) => ({
    getFollowedGames: build.query<FollowedGames, void>({
      query: () => ({ url: "/follows/games" }),
      // Safe to persist: it holds only public games, and sign-out resets the cache.
      providesTags: ["Persisted", "FollowedGames", "Games"],
    }),
  }),
});

export const { useGetFollowedGamesQuery } = followedGamesApi;

export function invalidateFollowedGames() {
  return followedGamesApi.util.invalidateTags(["FollowedGames"]);
}
