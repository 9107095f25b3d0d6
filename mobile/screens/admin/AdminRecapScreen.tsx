import type { ScreenProps } from "@/app/routes";
import { EditorFallback } from "@/components/admin/EditorFallback";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { RecapEditor } from "@/components/editor/RecapEditor";
import { useGetAdminRecapQuery } from "@/slices/adminRecaps";

function RecapLoader({ route }: ScreenProps<"AdminRecap">) {
  const query = useGetAdminRecapQuery(route.params.gameId);
  if (!query.currentData) return <EditorFallback title="Edit recap" query={query} />;
  return <RecapEditor recap={query.currentData.recap} query={query} />;
}

export const AdminRecapScreen = withAdminGate(RecapLoader);
