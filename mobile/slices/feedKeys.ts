import type {
  CreatedFeedKey,
  FeedKeyList,
  FeedKeyVoidResult,
  NewFeedKey,
} from "@chalkline/core/schemas/feedKeys";

import { api } from "@/slices/api";
import { DERIVED_TAGS } from "@/slices/corrections";

/** A provider's key may have sent a whole season. */
const VOID_TIMEOUT_MS = 10 * 60_000;

export const {
  useListFeedKeysQuery,
  useCreateFeedKeyMutation,
  useRevokeFeedKeyMutation,
  useVoidFeedKeyMutation,
} = api.enhanceEndpoints({ addTagTypes: ["FeedKeys"] }).injectEndpoints({
  endpoints: (build) => ({
    listFeedKeys: build.query<FeedKeyList, void>({
      query: () => ({ url: "/admin/feed-keys" }),
      providesTags: ["FeedKeys"],
    }),
    createFeedKey: build.mutation<CreatedFeedKey, NewFeedKey>({
      query: (data) => ({ method: "POST", url: "/admin/feed-keys", data }),
      invalidatesTags: ["FeedKeys"],
    }),
    revokeFeedKey: build.mutation<null, number>({
      query: (keyId) => ({ method: "POST", url: `/admin/feed-keys/${keyId}/revoke` }),
      // Feed health provides "Games".
      invalidatesTags: ["FeedKeys", "Games"],
    }),
    voidFeedKey: build.mutation<FeedKeyVoidResult, number>({
      query: (keyId) => ({
        method: "POST",
        url: `/admin/feed-keys/${keyId}/void`,
        timeout: VOID_TIMEOUT_MS,
      }),
      invalidatesTags: ["FeedKeys", ...DERIVED_TAGS],
    }),
  }),
});
