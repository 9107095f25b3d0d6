import type { ClaimQueueQuery } from "@chalkline/core/schemas/claims";
import { useState } from "react";

import { AdminCardList } from "@/components/admin/AdminCard";
import { AdminGate } from "@/components/admin/AdminGate";
import { FilterRow } from "@/components/admin/FilterRow";
import { ClaimReviewCard } from "@/components/claims/ClaimReviewCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadMoreButton } from "@/components/ui/LoadMoreButton";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useGetClaimQueueInfiniteQuery } from "@/slices/claims";

const FILTERS = [
  { value: "pending", label: "Pending" },
  { value: "approved", label: "Approved" },
  { value: "rejected", label: "Rejected" },
] as const;

function ClaimQueue() {
  const [status, setStatus] = useState<ClaimQueueQuery["status"]>("pending");
  const query = useGetClaimQueueInfiniteQuery(status);
  const claims = query.currentData?.pages.flatMap((page) => page.claims) ?? [];
  return (
    <Screen title="Claims" query={query}>
      <FilterRow options={FILTERS} value={status} onChange={setStatus} />
      <QueryContent query={query}>
        {() =>
          claims.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              accent="green"
              title={`No ${status} claims`}
              message="A claim arrives here once an athlete confirms a school email."
            />
          ) : (
            <AdminCardList>
              {claims.map((claim) => (
                <ClaimReviewCard key={claim.id} claim={claim} />
              ))}
            </AdminCardList>
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </Screen>
  );
}

export function AdminClaimsScreen() {
  return (
    <AdminGate>
      <ClaimQueue />
    </AdminGate>
  );
}
