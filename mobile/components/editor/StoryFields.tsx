import { StyleSheet } from "react-native";

import { TextField } from "@/components/ui/TextField";
import type { DraftState } from "@/hooks/useDraft";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

interface StoryFieldsProps {
  draft: DraftState;
  bodyHint: string;
  /** Text typed during a save would be replaced by the saved text. */
  isSaving: boolean;
}

export function StoryFields({ draft, bodyHint, isSaving }: StoryFieldsProps) {
  const isWideLayout = useIsWideLayout();
  return (
    <>
      <TextField
        label="Headline"
        placeholder="The news in one line"
        multiline
        readOnly={isSaving}
        value={draft.values.title}
        error={draft.errors.title}
        onChangeText={(text) => draft.updateValues({ title: text.replaceAll("\n", " ") })}
        style={styles.headline}
      />
      <TextField
        label="Story"
        placeholder="What happened, and why it matters"
        multiline
        readOnly={isSaving}
        value={draft.values.body}
        error={draft.errors.body}
        hint={bodyHint}
        onChangeText={(body) => draft.updateValues({ body })}
        style={[styles.body, isWideLayout && styles.wideBody]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 74, fontSize: 17, lineHeight: 23, fontWeight: "700" },
  // A fixed height scrolls inside, which keeps the caret above a phone's keyboard.
  body: { height: 240, lineHeight: 23 },
  wideBody: { height: 360 },
});
