import type { Player } from "@chalkline/core/schemas/players";

import { buildLink } from "@/app/screenLink";
import { Button } from "@/components/ui/Button";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppSelector } from "@/hooks/useStore";
import { selectClaim } from "@/slices/session";

/** Offers a signed-in user the claim of an unverified player. */
export function ClaimButton({ player }: { player: Pick<Player, "id" | "verified"> }) {
  const user = useCurrentUser();
  const claim = useAppSelector(selectClaim);
  const ownStatus = claim?.playerId === player.id ? claim.status : null;
  if (!user || player.verified || ownStatus === "approved") return null;

  const isPending = ownStatus === "pending";
  return (
    <Button
      label={isPending ? "Your claim is pending admin" : "Claim this profile"}
      icon={isPending ? "time-outline" : "shield-checkmark-outline"}
      variant="secondary"
      link={buildLink("Claim", { playerId: player.id })}
    />
  );
}
