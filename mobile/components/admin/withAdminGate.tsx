import type { ComponentType } from "react";

import { buildLink, SCORES_LINK } from "@/app/screenLink";
import { AccessGate } from "@/components/account/AccessGate";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useCurrentUser } from "@/hooks/useCurrentUser";

function AccessDenied({ isSignedIn }: { isSignedIn: boolean }) {
  const nextStep = isSignedIn
    ? {
        message: "This account doesn’t have access to the admin desk.",
        action: { label: "Go to scores", link: SCORES_LINK },
      }
    : {
        message: "Sign in with an admin account to continue.",
        action: { label: "Sign in", link: buildLink("SignIn") },
      };
  return (
    <Screen title="Admin">
      <EmptyState icon="lock-closed-outline" accent="slate" title="Admins only" {...nextStep} />
    </Screen>
  );
}

/** Returns a screen that shows `Content` only to an admin. */
export function withAdminGate<Props extends object>(Content: ComponentType<Props>) {
  return function AdminGate(props: Props) {
    const user = useCurrentUser();
    return (
      <AccessGate
        hasAccess={user?.role === "admin"}
        fallback={<AccessDenied isSignedIn={user !== null} />}
      >
        <Content {...props} />
      </AccessGate>
    );
  };
}
