import type { ScreenProps } from "@/app/routes";
import { AdminGate } from "@/components/admin/AdminGate";
import { GAME_EDITOR_TITLE, GameEditor } from "@/components/corrections/GameEditor";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useGetAdminGameQuery } from "@/slices/corrections";

function GameContent({ gameId }: { gameId: string }) {
  const query = useGetAdminGameQuery(gameId);
  if (query.currentData) return <GameEditor key={gameId} {...query.currentData} />;
  return (
    <Screen title={GAME_EDITOR_TITLE} width="narrow" query={query}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

export function AdminGameScreen({ route }: ScreenProps<"AdminGame">) {
  return (
    <AdminGate>
      <GameContent gameId={route.params.gameId} />
    </AdminGate>
  );
}
