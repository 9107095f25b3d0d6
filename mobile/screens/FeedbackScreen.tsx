import { Screen } from "@/components/ui/Screen";

export function FeedbackScreen() {
  return <Screen title="Feedback" />;
}
