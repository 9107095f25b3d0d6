import type {
  Account,
  AccountChanges,
  CodeRequest,
  CodeSent,
  Session,
  SignInRequest,
} from "@chalkline/core/schemas/accounts";
import type { FollowList } from "@chalkline/core/schemas/follows";
import type { SyncQuery, SyncState } from "@chalkline/core/schemas/sync";

import { api } from "@/slices/api";
import type { FollowChange } from "@/slices/followQueue";

/** Seconds that a long poll may outlast its `wait` before it counts as lost. */
const SYNC_TIMEOUT_MARGIN_SECONDS = 15;

/** Shares the deletion's state with the sync loop. */
export const DELETION_CACHE_KEY = "deleteAccount";

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation<CodeSent, CodeRequest>({
      query: (data) => ({ method: "POST", url: "/auth/code", data }),
    }),
    verifySignInCode: build.mutation<Session, SignInRequest>({
      query: (data) => ({ method: "POST", url: "/auth/verify", data }),
    }),
    updateAccount: build.mutation<Account, AccountChanges>({
      query: (data) => ({ method: "PATCH", url: "/me", data }),
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ method: "DELETE", url: "/me" }),
    }),
    // A mutation, because each answer is used once and must not be cached or refetched.
    pollAccount: build.mutation<SyncState | null, SyncQuery>({
      query: (params) => ({
        url: "/me/sync",
        params,
        timeout: (params.wait + SYNC_TIMEOUT_MARGIN_SECONDS) * 1000,
      }),
    }),
    sendFollowChange: build.mutation<FollowList, FollowChange>({
      query: ({ isFollowed, target: { targetType, targetId } }) => ({
        method: isFollowed ? "PUT" : "DELETE",
        url: "/follows",
        data: { targetType, targetId },
      }),
    }),
  }),
});

export const { useRequestSignInCodeMutation, useDeleteAccountMutation } = accountApi;
