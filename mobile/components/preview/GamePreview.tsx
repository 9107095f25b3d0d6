import type { GameDetail } from "@chalkline/core/schemas/games";
import type { FC } from "react";

export const GamePreview: FC<{ game: GameDetail["game"] }> = () => null;
