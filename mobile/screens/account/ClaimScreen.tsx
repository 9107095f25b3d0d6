import type { ScreenProps } from "@/app/routes";
import { buildLink } from "@/app/screenLink";
import { AccessGate } from "@/components/account/AccessGate";
import { FormCardSkeleton } from "@/components/account/FormCard";
import { ClaimSteps } from "@/components/claims/ClaimSteps";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useGetPlayerQuery } from "@/slices/players";

export function ClaimScreen({ route }: ScreenProps<"Claim">) {
  const user = useCurrentUser();
  const query = useGetPlayerQuery(route.params.playerId);
  return (
    <Screen title="Claim profile" width="narrow" query={query}>
      <AccessGate
        hasAccess={user !== null}
        fallback={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Sign in to claim your profile"
            message="A claim belongs to an account, so sign in first."
            action={{ label: "Sign in", link: buildLink("SignIn") }}
          />
        }
      >
        <QueryContent query={query} skeleton={<FormCardSkeleton />}>
          {({ player }) => <ClaimSteps player={player} />}
        </QueryContent>
      </AccessGate>
    </Screen>
  );
}
