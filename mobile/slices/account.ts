import type {
  Account,
  AccountChanges,
  CodeRequest,
  CodeSent,
  Session,
  SignInRequest,
} from "@chalkline/core/schemas/accounts";
import type { FollowList } from "@chalkline/core/schemas/follows";

import { api } from "@/slices/api";
import type { FollowChange } from "@/slices/followQueue";

/** Shares the deletion's state with the handler of 401 responses. */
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
    sendFollowChange: build.mutation<FollowList, FollowChange>({
      query: ({ id, isFollowed, knownRevisions, target: { targetType, targetId } }) => ({
        method: isFollowed ? "PUT" : "DELETE",
        url: "/follows",
        data: {
          targetType,
          targetId,
          ...(isFollowed ? { revision: id } : { revisions: knownRevisions }),
        },
      }),
    }),
  }),
});

export const { useRequestSignInCodeMutation, useDeleteAccountMutation } = accountApi;
