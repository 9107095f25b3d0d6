import { Screen } from "@/components/ui/Screen";

export function AdminFeedbackScreen() {
  return <Screen title="AdminFeedback" />;
}
