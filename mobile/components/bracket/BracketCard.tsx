import type { Sport } from "@chalkline/core/sports";
import type { FC } from "react";

export const BracketCard: FC<{ sport: Sport; date: string }> = () => null;
