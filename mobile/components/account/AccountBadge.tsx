import type { FC } from "react";

export const AccountBadge: FC = () => null;
