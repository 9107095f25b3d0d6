import type { Game } from "@chalkline/core/schemas/games";
import type { FC } from "react";

export const PinButton: FC<{ game: Game }> = () => null;
