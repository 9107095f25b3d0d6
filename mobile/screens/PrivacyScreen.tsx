import { Screen } from "@/components/ui/Screen";

export function PrivacyScreen() {
  return <Screen title="Privacy" />;
}
