import { useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { EditorFallback } from "@/components/admin/EditorFallback";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { GAME_EDITOR_TITLE, GameEditor } from "@/components/corrections/GameEditor";
import { useGetAdminGameQuery } from "@/slices/corrections";

function GameLoader({ route }: ScreenProps<"AdminGame">) {
  const { gameId } = route.params;
  const query = useGetAdminGameQuery(gameId);
  // The cache drops the game while the session is expired, which must not unmount the form.
  const [loaded, setLoaded] = useState(query.currentData);
  if (query.currentData && query.currentData !== loaded) setLoaded(query.currentData);

  if (loaded?.game.id !== gameId) return <EditorFallback title={GAME_EDITOR_TITLE} query={query} />;
  return <GameEditor key={gameId} {...loaded} query={query} />;
}

export const AdminGameScreen = withAdminGate(GameLoader);
