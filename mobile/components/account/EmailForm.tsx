import { type CodeRequest, codeRequestSchema } from "@chalkline/core/schemas/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { EMAIL_INPUT_PROPS } from "@/components/account/emailInputProps";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormField } from "@/components/ui/FormField";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useRequestSignInCodeMutation } from "@/slices/account";
import { signInEmailChanged, signInStepOpened } from "@/slices/forms";
import { isApiError } from "@/utils/apiError";

export function EmailForm() {
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.forms.signIn.email);
  const [requestCode, { error, isLoading, originalArgs }] = useRequestSignInCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    values: { email },
  });
  const isOverSendLimit = isApiError(error) && error.code === "too_many_codes";

  async function sendRequest(request: CodeRequest) {
    const result = await requestCode(request);
    // During the resend wait, the code that was just mailed is still valid.
    const hasRecentCode = isApiError(result.error) && result.error.code === "resend_too_soon";
    if (result.data || hasRecentCode) dispatch(signInStepOpened("code", request.email));
  }

  function submitForm() {
    if (!isLoading) void handleSubmit(sendRequest)();
  }

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        autoFocus
        {...EMAIL_INPUT_PROPS}
        value={email}
        onChangeText={(text) => dispatch(signInEmailChanged(text))}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label="Send code" isLoading={isLoading} onPress={submitForm} />
      {isOverSendLimit && originalArgs && (
        <Button
          label="Use a backup code"
          variant="secondary"
          onPress={() => dispatch(signInStepOpened("backupCode", originalArgs.email))}
        />
      )}
    </>
  );
}
