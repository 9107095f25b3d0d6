import type { FeedKeyOwner } from "@chalkline/core/schemas/feedKeys";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { IconTile } from "@/components/ui/IconTile";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { readStoredFeedKey, storeFeedKey } from "@/services/pressBox/storedFeedKey";
import { useCheckFeedKeyMutation } from "@/slices/pressBox";
import { getErrorMessage, isApiError } from "@/utils/apiError";

const UNKNOWN_KEY_MESSAGE = "That key isn’t active. Ask a Chalkline admin for a new one.";

const keyFormSchema = z.object({
  feedKey: z
    .string()
    .trim()
    .regex(/^[\da-f]{64}$/, "Paste the whole key. It has 64 letters and digits."),
});

export interface CheckedKey extends FeedKeyOwner {
  feedKey: string;
}

export function KeyForm({ onChecked }: { onChecked: (key: CheckedKey) => void }) {
  const [checkFeedKey, { isLoading }] = useCheckFeedKeyMutation();
  const form = useForm({
    resolver: zodResolver(keyFormSchema),
    defaultValues: async () => ({ feedKey: await readStoredFeedKey() }),
  });

  const submitKey = form.handleSubmit(async ({ feedKey }) => {
    const { data: owner, error } = await checkFeedKey(feedKey);
    if (owner) {
      await storeFeedKey(feedKey);
      onChecked({ ...owner, feedKey });
      return;
    }
    const isUnknownKey = isApiError(error) && error.status === 401;
    form.setError("feedKey", {
      message: isUnknownKey ? UNKNOWN_KEY_MESSAGE : getErrorMessage(error),
    });
  });

  return (
    <>
      <Card style={styles.card}>
        <IconTile icon="radio" accent="teal" size={56} />
        <Text role="heading" variant="section">
          Put your game live on Chalkline
        </Text>
        <FormField
          control={form.control}
          name="feedKey"
          label="Feed key"
          hint="A Chalkline admin sends you this. This browser remembers it."
          secureTextEntry
          autoComplete="off"
          onSubmitEditing={() => void submitKey()}
        />
        <Button label="Continue" isLoading={isLoading} onPress={() => void submitKey()} />
      </Card>
      <SettingsGroup title="Then">
        <SettingsRow
          icon="document-text"
          accent="blue"
          label="Choose your game file"
          hint="The XML file that StatCrew, PrestoSports or StatInput writes"
        />
        <SettingsRow
          icon="baseball"
          accent="red"
          label="Score as usual"
          hint="Every change reaches fans within seconds, with nothing to install"
        />
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: SPACING.gutter, borderRadius: RADII.group },
});
