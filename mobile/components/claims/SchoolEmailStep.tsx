import { type ClaimRequest, claimRequestSchema } from "@chalkline/core/schemas/claims";
import type { Player } from "@chalkline/core/schemas/players";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { EMAIL_INPUT_PROPS } from "@/components/account/emailInputProps";
import { FormCard } from "@/components/account/FormCard";
import { ClaimProgress } from "@/components/claims/ClaimProgress";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormField } from "@/components/ui/FormField";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStartClaimMutation } from "@/slices/claims";
import { schoolEmailChanged } from "@/slices/forms";

interface SchoolEmailStepProps {
  player: Player;
  initialEmail: string;
  onCodeSent: () => void;
}

export function SchoolEmailStep({ player, initialEmail, onCodeSent }: SchoolEmailStepProps) {
  const dispatch = useAppDispatch();
  const schoolEmail = useAppSelector((state) => state.forms.schoolEmail) ?? initialEmail;
  const [startClaim, { error, isLoading }] = useStartClaimMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(claimRequestSchema),
    values: { playerId: player.id, schoolEmail },
  });

  async function sendRequest(request: ClaimRequest) {
    if (isLoading) return;
    const result = await startClaim(request);
    if (result.error) return;
    dispatch(schoolEmailChanged(null));
    onCodeSent();
  }
  const submitForm = () => void handleSubmit(sendRequest)();

  return (
    <FormCard
      title={`Are you ${player.name}?`}
      message="Confirm your school email with a code. Once an admin approves, this profile gets the green check."
    >
      <ClaimProgress step="Email" />
      <FormField
        control={control}
        name="schoolEmail"
        label="School email"
        placeholder="you@school.edu"
        hint="Only our admins see this address."
        {...EMAIL_INPUT_PROPS}
        value={schoolEmail}
        onChangeText={(text) => dispatch(schoolEmailChanged(text))}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label="Send code" isLoading={isLoading} onPress={submitForm} />
    </FormCard>
  );
}
