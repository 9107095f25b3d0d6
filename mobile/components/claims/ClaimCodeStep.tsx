import { type Claim, CLAIM_CODE_LIFETIME_MINUTES } from "@chalkline/core/schemas/claims";

import { CodeForm } from "@/components/account/CodeForm";
import { FormCard } from "@/components/account/FormCard";
import { ClaimProgress } from "@/components/claims/ClaimProgress";
import { Button } from "@/components/ui/Button";
import { useConfirmClaimMutation, useStartClaimMutation } from "@/slices/claims";

export function ClaimCodeStep({
  claim,
  onChangeEmail,
}: {
  claim: Claim;
  onChangeEmail: () => void;
}) {
  const { id: claimId, playerId, schoolEmail } = claim;
  const [confirmClaim] = useConfirmClaimMutation();
  const [startClaim] = useStartClaimMutation();
  return (
    <FormCard
      title="Check your school email"
      message={`We sent a code to ${schoolEmail}. It expires in ${CLAIM_CODE_LIFETIME_MINUTES} minutes.`}
      footer={<Button label="Use a different email" variant="text" onPress={onChangeEmail} />}
    >
      <ClaimProgress step="Code" />
      <CodeForm
        onSubmit={(code) => confirmClaim({ claimId, code }).unwrap()}
        onResend={() => startClaim({ playerId, schoolEmail }).unwrap()}
      />
    </FormCard>
  );
}
