import {
  type ClaimReason,
  claimReasonSchema,
  type ReviewedClaim,
} from "@chalkline/core/schemas/claims";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { FormField } from "@/components/ui/FormField";
import { useToast } from "@/components/ui/Toast";
import { useDecideClaimMutation } from "@/slices/claims";

const WORDING = {
  reject: { title: "Reject this claim?", confirmLabel: "Reject claim", result: "rejected" },
  revoke: { title: "Revoke this verification?", confirmLabel: "Revoke check", result: "revoked" },
};

interface ReasonDialogProps {
  claim: ReviewedClaim;
  isOpen: boolean;
  onClose: () => void;
}

/** Rejects a pending claim or revokes an approved one, with a reason for the athlete. */
export function ReasonDialog({ claim, isOpen, onClose }: ReasonDialogProps) {
  const showToast = useToast();
  const [decideClaim, { error, isLoading }] = useDecideClaimMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(claimReasonSchema),
    defaultValues: { reason: "" },
  });
  const decision = claim.status === "approved" ? "revoke" : "reject";
  const { title, confirmLabel, result } = WORDING[decision];

  async function sendDecision({ reason }: ClaimReason) {
    const response = await decideClaim({ claimId: claim.id, decision, reason });
    if (response.error) return;
    onClose();
    showToast({ message: `The claim to ${claim.playerName} was ${result}.` });
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={title}
      message="The athlete sees your reason in the app and by email, and may claim again."
      confirmLabel={confirmLabel}
      isDestructive
      isLoading={isLoading}
      onConfirm={() => void handleSubmit(sendDecision)()}
      onCancel={onClose}
      error={error}
    >
      <FormField control={control} name="reason" label="Reason" multiline />
    </ConfirmDialog>
  );
}
