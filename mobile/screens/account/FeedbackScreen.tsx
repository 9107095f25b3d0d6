import { MAX_FEEDBACK_LENGTH } from "@chalkline/core/accounts/accountRules";
import { type FeedbackRequest, feedbackRequestSchema } from "@chalkline/core/schemas/feedback";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useSendFeedbackMutation } from "@/slices/feedback";
import { feedbackChanged } from "@/slices/forms";
import { getErrorMessage } from "@/utils/apiError";

function CharacterCount({ count }: { count: number }) {
  const color = count > MAX_FEEDBACK_LENGTH ? "loss" : "secondary";
  return (
    <Text variant="meta" color={color} style={styles.count}>
      {`${count.toLocaleString("en-US")} / ${MAX_FEEDBACK_LENGTH.toLocaleString("en-US")}`}
    </Text>
  );
}

export function FeedbackScreen({ navigation }: ScreenProps<"Feedback">) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isWideLayout = useIsWideLayout();
  const field = user ? "accountFeedback" : "guestFeedback";
  const { text, idempotencyKey } = useAppSelector((state) => state.forms[field]);
  const [sendFeedback, { error, isLoading, isSuccess }] = useSendFeedbackMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedbackRequestSchema),
    values: { text },
  });

  async function submitFeedback(request: FeedbackRequest) {
    const result = await sendFeedback({ ...request, idempotencyKey });
    if (!result.error) dispatch(feedbackChanged(field, ""));
  }

  if (isSuccess) {
    return (
      <Screen title="Feedback">
        <EmptyState
          icon="checkmark-circle-outline"
          accent="green"
          title="Thanks for your feedback"
          message="It’s with the people who make Chalkline."
          action={{ label: "Done", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const sendControls = (
    <>
      {error && <Notice tone="error" message={`Not sent. ${getErrorMessage(error)}`} />}
      <Button
        label="Send feedback"
        icon="paper-plane"
        isLoading={isLoading}
        onPress={() => void handleSubmit(submitFeedback)()}
      />
    </>
  );

  return (
    <Screen title="Feedback" footer={!isWideLayout && sendControls}>
      <Text role="heading" variant="section">
        What should we know?
      </Text>
      <FormField
        control={control}
        name="text"
        label="Your feedback"
        placeholder="An idea, a bug, or a score that looks wrong"
        multiline
        value={text}
        onChangeText={(newText) => dispatch(feedbackChanged(field, newText))}
        style={styles.input}
      />
      <CharacterCount count={[...text].length} />
      <Text variant="small" color="secondary">
        {user
          ? `Sent with your address, ${user.email}, so we can write back.`
          : "You’re not signed in, so this is anonymous."}
      </Text>
      {isWideLayout && sendControls}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 180 },
  count: { marginTop: -SPACING.gap, textAlign: "right" },
});
