import { Screen } from "@/components/ui/Screen";

export function AdminFeedsScreen() {
  return <Screen title="AdminFeeds" />;
}
