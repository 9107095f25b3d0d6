import { Screen } from "@/components/ui/Screen";

export function AdminNewsScreen() {
  return <Screen title="AdminNews" />;
}
