import type { FC } from "react";

export const AccountEffects: FC = () => null;
