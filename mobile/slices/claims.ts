import type {
  ClaimQueue,
  ClaimQueueQuery,
  ClaimRequest,
  ClaimResponse,
} from "@chalkline/core/schemas/claims";
import type { Dispatch } from "@reduxjs/toolkit";

import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";
import { claimReceived } from "@/slices/session";

interface ClaimDecisionRequest {
  claimId: string;
  decision: "approve" | "reject" | "revoke";
  reason?: string;
}

/** Stores the user's changed claim at once, ahead of the long poll. The caller shows a failure. */
async function storeOwnClaim(
  _request: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: ClaimResponse }> },
) {
  const [result] = await Promise.allSettled([queryFulfilled]);
  if (result.status === "fulfilled") dispatch(claimReceived(result.value.data.claim));
}

const claimsApi = api.enhanceEndpoints({ addTagTypes: ["ClaimQueue"] }).injectEndpoints({
  endpoints: (build) => ({
    startClaim: build.mutation<ClaimResponse, ClaimRequest>({
      query: (data) => ({ url: "/claims", method: "POST", data }),
      onQueryStarted: storeOwnClaim,
    }),
    confirmClaim: build.mutation<ClaimResponse, { claimId: string; code: string }>({
      query: ({ claimId, code }) => ({
        url: `/claims/${claimId}/code`,
        method: "POST",
        data: { code },
      }),
      onQueryStarted: storeOwnClaim,
    }),
    withdrawClaim: build.mutation<ClaimResponse, string>({
      query: (claimId) => ({ url: `/claims/${claimId}`, method: "DELETE" }),
      onQueryStarted: storeOwnClaim,
    }),
    getClaimQueue: build.infiniteQuery<ClaimQueue, ClaimQueueQuery["status"], number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg: status, pageParam: offset }) => ({
        url: "/admin/claims",
        params: { status, offset },
      }),
      providesTags: ["ClaimQueue"],
    }),
    decideClaim: build.mutation<ClaimResponse, ClaimDecisionRequest>({
      query: ({ claimId, decision, reason }) => ({
        url: `/admin/claims/${claimId}/${decision}`,
        method: "POST",
        data: { reason },
      }),
      invalidatesTags: ["ClaimQueue", "Players"],
    }),
  }),
});

export const {
  useStartClaimMutation,
  useConfirmClaimMutation,
  useWithdrawClaimMutation,
  useGetClaimQueueInfiniteQuery,
  useDecideClaimMutation,
} = claimsApi;
