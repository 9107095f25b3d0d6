import { Screen } from "@/components/ui/Screen";

export function AdminPollScreen() {
  return <Screen title="AdminPoll" />;
}
