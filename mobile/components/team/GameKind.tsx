import { formatStage } from "@chalkline/core/games/stages";
import type { Game } from "@chalkline/core/schemas/games";

import { Text, type TextProps } from "@/components/ui/Text";

/** "Athens Regional", "Exhibition" or "Conference". Renders nothing for any other game. */
export function GameKind({ game, style }: { game: Game } & Pick<TextProps, "style">) {
  const label =
    game.stakes?.event ?? formatStage(game.stage) ?? (game.conferenceGame && "Conference");
  if (!label) return null;
  return (
    <Text variant="caption" color={game.postseason ? "primary" : "secondary"} style={style}>
      {label}
    </Text>
  );
}
