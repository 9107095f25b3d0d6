import { Screen } from "@/components/ui/Screen";

export function AdminUploadScreen() {
  return <Screen title="AdminUpload" />;
}
