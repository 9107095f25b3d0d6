import { useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { EditorFallback } from "@/components/admin/EditorFallback";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { GAME_EDITOR_TITLE, GameEditor } from "@/components/corrections/GameEditor";
import { VoidedGame } from "@/components/corrections/VoidedGame";
import { usePolling } from "@/hooks/usePolling";
import { useGetAdminGameQuery } from "@/slices/adminGames";

function GameLoader({ gameId }: { gameId: string }) {
  const query = useGetAdminGameQuery(gameId);
  // A feed may change any game while its form is open, so it polls as often as a live game.
  usePolling(query, [], true);
  // The cache drops the game while the session is expired, which must not unmount the form.
  const [loaded, setLoaded] = useState(query.currentData);
  if (query.currentData && query.currentData !== loaded) setLoaded(query.currentData);

  if (!loaded) return <EditorFallback title={GAME_EDITOR_TITLE} query={query} />;
  if (loaded.voidedAt) return <VoidedGame adminGame={loaded} query={query} />;
  return <GameEditor adminGame={loaded} query={query} />;
}

function GameContent({ route }: ScreenProps<"AdminGame">) {
  return <GameLoader key={route.params.gameId} gameId={route.params.gameId} />;
}

export const AdminGameScreen = withAdminGate(GameContent);
