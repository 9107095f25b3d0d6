import type { Claim } from "@chalkline/core/schemas/claims";
import { StyleSheet } from "react-native";

import { buildLink } from "@/app/screenLink";
import { FormCard } from "@/components/account/FormCard";
import { ClaimProgress } from "@/components/claims/ClaimProgress";
import { CLAIM_STATUSES } from "@/components/claims/claimStatuses";
import { Button } from "@/components/ui/Button";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { useWithdrawClaimMutation } from "@/slices/claims";

function describeOutcome({ status, playerName, schoolEmail }: Claim) {
  if (status === "approved") {
    return {
      title: "You’re verified",
      message: `The profile of ${playerName} now shows the green check.`,
    };
  }
  if (status === "rejected") {
    return {
      title: "Your claim wasn’t approved",
      message: `Here’s what our admins said about your claim to ${playerName}.`,
    };
  }
  return {
    title: "Your claim is in",
    message: `You confirmed ${schoolEmail}. An admin will review your claim to ${playerName}, and we’ll email you the decision.`,
  };
}

function WithdrawButton({ claimId }: { claimId: string }) {
  const [withdrawClaim, withdrawal] = useWithdrawClaimMutation();
  return (
    <ConfirmedAction
      label="Withdraw claim"
      variant="text"
      title="Withdraw your claim?"
      message="You can claim a profile again later, with a new code."
      confirmLabel="Withdraw"
      mutation={withdrawal}
      onConfirm={() => void withdrawClaim(claimId)}
    />
  );
}

/** A pending, approved or rejected claim. `onClaimAgain` is absent if the player is taken. */
export function ClaimOutcome({ claim, onClaimAgain }: { claim: Claim; onClaimAgain?: () => void }) {
  const { id, status, reason, playerId } = claim;
  const { icon, accent } = CLAIM_STATUSES[status];
  return (
    <FormCard
      {...describeOutcome(claim)}
      emblem={{ icon, accent }}
      footer={status === "pending" && <WithdrawButton claimId={id} />}
    >
      <Pill {...CLAIM_STATUSES[status]} style={styles.status} />
      {status === "pending" && <ClaimProgress step="Review" />}
      {reason && <Notice tone="warning" message={reason} />}
      {status === "rejected" && onClaimAgain && (
        <Button label="Claim again" onPress={onClaimAgain} />
      )}
      <Button
        label="View profile"
        variant={status === "approved" ? "primary" : "secondary"}
        link={buildLink("Player", { playerId }, { pop: true })}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({ status: { alignSelf: "center" } });
