import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useCurrentUser } from "@/hooks/useCurrentUser";

/** Mounts an admin screen only for an admin, so that nobody else's device requests its data. */
export function AdminGate({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (user?.role === "admin") return children;

  const openScores = () => navigation.navigate("Tabs", { screen: "Scores" }, { pop: true });
  const openSignIn = () => navigation.navigate("SignIn");
  return (
    <Screen title="Admin">
      <EmptyState
        icon="lock-closed-outline"
        accent="slate"
        title="Admins only"
        message={
          user
            ? "This account doesn't have access to the admin desk."
            : "Sign in with an admin account to continue."
        }
        action={
          user
            ? { label: "Back to scores", onPress: openScores }
            : { label: "Sign in", onPress: openSignIn }
        }
      />
    </Screen>
  );
}
