import type { FC } from "react";

export const FollowStar: FC<{
  targetType: "team" | "player";
  targetId: string;
  name: string;
}> = () => null;
