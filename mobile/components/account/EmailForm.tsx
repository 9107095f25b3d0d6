import { type CodeRequest, codeRequestSchema } from "@chalkline/core/schemas/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { EMAIL_INPUT_PROPS } from "@/components/account/emailInputProps";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormField } from "@/components/ui/FormField";
import { useRequestSignInCodeMutation } from "@/slices/account";
import { isApiError } from "@/utils/apiError";

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const [requestCode, { error, isLoading }] = useRequestSignInCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendRequest(request: CodeRequest) {
    const result = await requestCode(request);
    // During the resend wait, the code that was just mailed is still valid.
    const hasRecentCode = isApiError(result.error) && result.error.code === "resend_too_soon";
    if (result.data || hasRecentCode) onCodeSent(request.email);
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
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label="Send code" isLoading={isLoading} onPress={submitForm} />
    </>
  );
}
