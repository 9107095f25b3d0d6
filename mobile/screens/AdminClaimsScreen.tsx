import { Screen } from "@/components/ui/Screen";

export function AdminClaimsScreen() {
  return <Screen title="AdminClaims" />;
}
