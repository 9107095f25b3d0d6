import type { ScreenProps } from "@/app/routes";
import { AdminGate } from "@/components/admin/AdminGate";
import { EditorFallback } from "@/components/editor/EditorFallback";
import { RecapEditor } from "@/components/editor/RecapEditor";
import { useGetAdminRecapQuery } from "@/slices/adminRecaps";

function RecapLoader({ gameId }: { gameId: string }) {
  const query = useGetAdminRecapQuery(gameId);
  if (!query.currentData) return <EditorFallback title="Edit recap" query={query} />;
  return <RecapEditor recap={query.currentData.recap} />;
}

export function AdminRecapScreen({ route }: ScreenProps<"AdminRecap">) {
  return (
    <AdminGate>
      <RecapLoader gameId={route.params.gameId} />
    </AdminGate>
  );
}
