import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import type { RootState } from "@/app/store";
import { CodeForm } from "@/components/account/CodeForm";
import { EmailForm } from "@/components/account/EmailForm";
import { FormCard } from "@/components/account/FormCard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useRequestSignInCodeMutation } from "@/slices/account";
import { guestTargetChanged } from "@/slices/followQueue";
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
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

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

  function showCodeStep(sentTo: string) {
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  const emailStep = (
    <FormCard
      title={title}
      message="We’ll email you a code to sign in or create your free account."
      footer={
        <Button
          label="What we store"
          variant="text"
          icon="shield-checkmark-outline"
          onPress={() => navigation.navigate("Privacy")}
        />
      }
    >
      <EmailForm initialEmail={email} onCodeSent={showCodeStep} />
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
        <Button label="Use a different email" variant="text" onPress={() => setIsCodeSent(false)} />
      }
    >
      <CodeForm
        onSubmit={(code) => dispatch(signIn({ email, code }))}
        onResend={() => requestCode({ email }).unwrap()}
      />
    </FormCard>
  );

  return (
    <Screen title="Sign in" width="narrow">
      {isCodeSent ? codeStep : emailStep}
    </Screen>
  );
}
