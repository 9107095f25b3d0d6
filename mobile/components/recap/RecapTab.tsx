import type { GameDetail } from "@chalkline/core/schemas/games";
import type { FC } from "react";

export const RecapTab: FC<{ detail: GameDetail }> = () => null;
