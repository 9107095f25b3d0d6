import type { FC } from "react";

export const PinnedScorebug: FC = () => null;
