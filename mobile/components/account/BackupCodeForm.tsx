import { backupCodeSchema } from "@chalkline/core/schemas/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { getErrorMessage } from "@/utils/apiError";

const formSchema = z.object({ code: backupCodeSchema });

/** Takes a sign-in mail's backup code. `onSubmit` rejects with an `ApiError`. */
export function BackupCodeForm({ onSubmit }: { onSubmit: (code: string) => Promise<unknown> }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });

  async function sendCode({ code }: { code: string }) {
    await onSubmit(code).catch((error) => setError("code", { message: getErrorMessage(error) }));
  }

  function submitForm() {
    if (!formState.isSubmitting) void handleSubmit(sendCode)();
  }

  return (
    <>
      <FormField
        control={control}
        name="code"
        label="Backup code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <Button label="Verify" isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
