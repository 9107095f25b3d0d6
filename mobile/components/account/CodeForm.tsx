import { CODE_LENGTH } from "@chalkline/core/accounts/accountRules";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CodeInput } from "@/components/account/CodeInput";
import { ResendButton } from "@/components/account/ResendButton";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { SPACING } from "@/constants/layout";
import { getErrorMessage, isUnreachableError } from "@/utils/apiError";

/** Both functions reject with an `ApiError`, whose message the form shows. */
interface CodeFormProps {
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** Takes a mailed code. The sixth digit submits, and a new code can be requested after the wait. */
export function CodeForm({ onSubmit, onResend }: CodeFormProps) {
  const [code, setCode] = useState("");
  const [pendingAction, setPendingAction] = useState<"submit" | "resend" | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [resendCount, setResendCount] = useState(0);

  async function runAction(action: "submit" | "resend", sendRequest: () => Promise<unknown>) {
    setPendingAction(action);
    setError(null);
    try {
      await sendRequest();
    } catch (requestError) {
      setError(requestError);
      // A code that never reached the server stays, so that it can be sent again.
      if (!isUnreachableError(requestError)) setCode("");
    }
    setPendingAction(null);
  }

  function submitCode(digits: string) {
    void runAction("submit", () => onSubmit(digits));
  }

  function resendCode() {
    void runAction("resend", async () => {
      await onResend();
      setCode("");
      setResendCount(resendCount + 1);
    });
  }

  function changeCode(digits: string) {
    if (pendingAction !== null || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  return (
    <View style={styles.form}>
      <CodeInput value={code} onChange={changeCode} hasError={error !== null && code === ""} />
      {error !== null && <Notice tone="error" message={getErrorMessage(error)} />}
      {error === null && resendCount > 0 && <Notice tone="success" message="We sent a new code." />}
      <Button
        label="Verify"
        disabled={code.length < CODE_LENGTH}
        isLoading={pendingAction === "submit"}
        onPress={() => submitCode(code)}
      />
      <ResendButton key={resendCount} isLoading={pendingAction === "resend"} onPress={resendCode} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.medium } });
