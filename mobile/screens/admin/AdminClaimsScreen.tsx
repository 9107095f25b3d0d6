import type { ClaimQueueQuery } from "@chalkline/core/schemas/claims";
import { useState } from "react";

import { FilterRow } from "@/components/admin/FilterRow";
import { PagedList } from "@/components/admin/PagedList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { ClaimReviewCard } from "@/components/claims/ClaimReviewCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useGetClaimQueueInfiniteQuery } from "@/slices/claims";

const FILTERS = [
  { value: "pending", label: "Pending" },
  { value: "approved", label: "Approved" },
  { value: "rejected", label: "Rejected" },
] as const;

const EMPTY_MESSAGES = {
  pending: "A claim arrives here once an athlete confirms a school email.",
  approved: "Verified athletes are listed here, where you can revoke a check.",
  rejected: "Rejected and revoked claims are kept here, with their reasons.",
};

function ClaimQueue() {
  const [status, setStatus] = useState<ClaimQueueQuery["status"]>("pending");
  const query = useGetClaimQueueInfiniteQuery(status);
  return (
    <Screen title="Claims" query={query}>
      <FilterRow options={FILTERS} value={status} onChange={setStatus} />
      <PagedList
        query={query}
        renderPage={({ claims }) =>
          claims.map((claim) => <ClaimReviewCard key={claim.id} claim={claim} />)
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            accent="green"
            title={`No ${status} claims`}
            message={EMPTY_MESSAGES[status]}
          />
        }
      />
    </Screen>
  );
}

export const AdminClaimsScreen = withAdminGate(ClaimQueue);
