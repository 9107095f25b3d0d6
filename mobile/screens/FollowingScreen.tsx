import { Screen } from "@/components/ui/Screen";

export function FollowingScreen() {
  return <Screen title="Following" isTab />;
}
