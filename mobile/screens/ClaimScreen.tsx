import { Screen } from "@/components/ui/Screen";

export function ClaimScreen() {
  return <Screen title="Claim" />;
}
