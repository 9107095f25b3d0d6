import type { Player } from "@chalkline/core/schemas/players";
import { useState } from "react";

import { ClaimCodeStep } from "@/components/claims/ClaimCodeStep";
import { ClaimOutcome } from "@/components/claims/ClaimOutcome";
import { SchoolEmailStep } from "@/components/claims/SchoolEmailStep";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { useAppSelector } from "@/hooks/useStore";
import { selectClaim } from "@/slices/session";

/** Shows the step that the signed-in user's claim to `player` has reached. */
export function ClaimSteps({ player }: { player: Player }) {
  const claim = useAppSelector(selectClaim);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const editEmail = () => setIsEditingEmail(true);
  const isSamePlayer = claim?.playerId === player.id;

  if (claim?.status === "pending" || claim?.status === "approved") {
    return (
      <>
        {!isSamePlayer && (
          <Notice message="An account can claim one profile, and yours already has." />
        )}
        <ClaimOutcome claim={claim} />
      </>
    );
  }
  if (claim && isSamePlayer && !isEditingEmail) {
    if (claim.status === "code_sent")
      return <ClaimCodeStep claim={claim} onChangeEmail={editEmail} />;
    return <ClaimOutcome claim={claim} onClaimAgain={player.verified ? undefined : editEmail} />;
  }
  if (player.verified) {
    return (
      <EmptyState
        icon="checkmark-circle"
        accent="green"
        title="Already verified"
        message={`${player.name} has claimed this profile.`}
      />
    );
  }
  return (
    <SchoolEmailStep
      player={player}
      initialEmail={claim?.schoolEmail ?? ""}
      onCodeSent={() => setIsEditingEmail(false)}
    />
  );
}
