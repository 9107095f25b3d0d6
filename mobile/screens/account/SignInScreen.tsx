import { BACKUP_CODE_LIFETIME_MINUTES } from "@chalkline/core/accounts/accountRules";
import { MINUTE_MS } from "@chalkline/core/format/durations";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import type { ScreenProps } from "@/app/routes";
import { buildLink } from "@/app/screenLink";
import type { RootState } from "@/app/store";
import { BackupCodeForm } from "@/components/account/BackupCodeForm";
import { CodeForm } from "@/components/account/CodeForm";
import { EmailForm } from "@/components/account/EmailForm";
import { FormCard } from "@/components/account/FormCard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useClock } from "@/hooks/useClock";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useRequestSignInCodeMutation } from "@/slices/account";
import { guestTargetChanged } from "@/slices/followQueue";
import { type SignInStep, signInStepOpened } from "@/slices/forms";
import { selectIsSessionExpired } from "@/slices/session";
import { signIn } from "@/slices/sessionActions";

function selectTitle(state: RootState): string {
  const { guestTarget } = state.followQueue;
  if (guestTarget) return `Sign in to follow ${guestTarget.name}`;
  return selectIsSessionExpired(state) ? "Your session has ended" : "Your teams, everywhere";
}

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const dispatch = useAppDispatch();
  const isSignedIn = useCurrentUser() !== null;
  const title = useAppSelector(selectTitle);
  const [requestCode] = useRequestSignInCodeMutation();
  const { email, step, stepOpenedAt } = useAppSelector((state) => state.forms.signIn);
  const isStepExpired = useClock(
    (now) => now - stepOpenedAt > BACKUP_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) navigation.goBack();
    }, [isSignedIn, navigation]),
  );

  // A guest who leaves no longer wants the follow that led here.
  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(guestTargetChanged(null))),
    [navigation, dispatch],
  );

  async function resendCode() {
    await requestCode({ email }).unwrap();
    dispatch(signInStepOpened("code", email));
  }

  const submitCode = (code: string) => dispatch(signIn({ email, code }));
  const renderStepLink = (label: string, nextStep: SignInStep) => (
    <Button
      label={label}
      variant="text"
      onPress={() => dispatch(signInStepOpened(nextStep, email))}
    />
  );

  const emailStep = (
    <FormCard
      title={title}
      message="We’ll email you a code to sign in or create your free account."
      footer={
        <Button
          label="What we store"
          variant="text"
          icon="shield-checkmark-outline"
          link={buildLink("Privacy")}
        />
      }
    >
      <EmailForm />
    </FormCard>
  );

  const codeStep = (
    <FormCard
      title="Check your email"
      message={
        <>
          Enter the code we sent to <Text variant="label">{email}</Text>
        </>
      }
      footer={
        <>
          {renderStepLink("Use the backup code", "backupCode")}
          {renderStepLink("Use a different email", "email")}
        </>
      }
    >
      <CodeForm onSubmit={submitCode} onResend={resendCode} />
    </FormCard>
  );

  const backupCodeStep = (
    <FormCard
      title="Use the backup code"
      message={
        <>
          It’s at the end of our latest email to <Text variant="label">{email}</Text>
        </>
      }
      footer={
        <>
          {renderStepLink("Use the 6-digit code", "code")}
          {renderStepLink("Use a different email", "email")}
        </>
      }
    >
      <BackupCodeForm onSubmit={submitCode} />
    </FormCard>
  );

  const steps = { email: emailStep, code: codeStep, backupCode: backupCodeStep };
  return (
    <Screen title="Sign in" width="narrow">
      {!isSignedIn && steps[isStepExpired ? "email" : step]}
    </Screen>
  );
}
