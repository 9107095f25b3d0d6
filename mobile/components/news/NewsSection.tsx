import type { FC } from "react";

export const NewsSection: FC = () => null;
