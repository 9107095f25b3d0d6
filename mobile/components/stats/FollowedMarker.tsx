import { Icon } from "@/components/ui/Icon";
import { useFollowedIds } from "@/hooks/useFollowedIds";

/** A small star inside a `Text`, after the name of a team that the user follows. */
export function FollowedMarker({ teamId }: { teamId: string }) {
  if (!useFollowedIds("team").has(teamId)) return null;
  return (
    <>
      {" "}
      <Icon name="star" size={11} color="warning" />
    </>
  );
}
