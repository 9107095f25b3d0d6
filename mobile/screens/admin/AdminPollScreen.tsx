import { formatLongDate } from "@chalkline/core/format/dates";
import { pollEntrySchema } from "@chalkline/core/schemas/rankings";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/admin/ActionRow";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { PollPreview } from "@/components/polls/PollPreview";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { DateSheet } from "@/components/ui/DateSheet";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { SportToggle } from "@/components/ui/SportToggle";
import { TextField } from "@/components/ui/TextField";
import { useToast } from "@/components/ui/Toast";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useDraft } from "@/hooks/useDraft";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useSport } from "@/hooks/useSport";
import { usePublishPollMutation } from "@/slices/adminPolls";
import { useGetRankingsQuery } from "@/slices/rankings";
import { isApiError } from "@/utils/apiError";

function PollEntryForm() {
  const navigation = useNavigation();
  const showToast = useToast();
  const isWide = useIsWideLayout();
  const [sport, setSport] = useSport();
  const today = useToday();
  const [isDateSheetOpen, setDateSheetOpen] = useState(false);
  const [publishPoll, { error, isLoading, reset: resetError }] = usePublishPollMutation();

  const latestPoll = useGetRankingsQuery({ sport, system: "poll" }).currentData;
  const draft = useDraft(`poll:${sport}`, {
    title: latestPoll?.pollName ?? "",
    body: "",
    version: 0,
  });
  const { title: name, body: text, date = today } = draft.values;

  function updateText(body: string) {
    resetError();
    draft.updateValues({ body });
  }

  async function submitPoll({ replace }: { replace: boolean }) {
    const entry = draft.validateValues(pollEntrySchema, { sport, name, date, text });
    if (!entry || (await publishPoll({ ...entry, replace })).error) return;
    draft.discardChanges();
    const openRankings = () =>
      navigation.navigate(
        "Tabs",
        { screen: "Rankings", params: { system: "poll" } },
        { pop: true },
      );
    showToast({ message: "Poll published", action: { label: "View", onPress: openRankings } });
  }

  const dateConflict = isApiError(error) && error.code === "poll_exists" ? error : undefined;
  const footer = (
    <>
      {!dateConflict && <ErrorNotice error={error} />}
      <ActionRow>
        <Button
          label="Publish poll"
          isLoading={isLoading}
          onPress={() => void submitPoll({ replace: false })}
        />
      </ActionRow>
    </>
  );
  return (
    <Screen title="Enter a poll" width={isWide ? "wide" : "regular"} footer={footer}>
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={[styles.stack, isWide && styles.column]}>
          <SportToggle value={sport} onChange={setSport} />
          <TextField
            label="Poll name"
            placeholder="Media Top 25"
            hint="Keep the same name each week, so that fans see movement."
            value={name}
            error={draft.errors.name}
            onChangeText={(title) => draft.updateValues({ title })}
          />
          <Card isFlush>
            <SettingsRow
              icon="calendar"
              accent="violet"
              label="Poll date"
              hint={formatLongDate(date)}
              onPress={() => setDateSheetOpen(true)}
            />
          </Card>
          {latestPoll?.date === date && text !== "" && (
            <Notice
              tone="warning"
              message="This date already has a poll. Publishing replaces it."
            />
          )}
          <TextField
            label="Ranked teams"
            hint="One team a line. Votes, records and headings are skipped."
            placeholder={"1. LSU\n2. Texas A&M\nT3. Arkansas"}
            multiline
            autoCorrect={false}
            value={text}
            error={draft.errors.text}
            onChangeText={updateText}
            style={isWide ? styles.wideTextInput : styles.textInput}
          />
        </View>
        <View style={isWide && styles.column}>
          <PollPreview key={sport} sport={sport} text={text} />
        </View>
      </View>
      {dateConflict && (
        <ConfirmDialog
          isOpen
          isDestructive
          title="Replace this date’s poll?"
          message={`${dateConflict.message} To keep both, cancel and choose another date.`}
          confirmLabel="Replace poll"
          onConfirm={() => void submitPoll({ replace: true })}
          onCancel={resetError}
        />
      )}
      <DateSheet
        isOpen={isDateSheetOpen}
        onClose={() => setDateSheetOpen(false)}
        value={date}
        onSelect={(selectedDate) => draft.updateValues({ date: selectedDate })}
      />
    </Screen>
  );
}

export const AdminPollScreen = withAdminGate(PollEntryForm);

const styles = StyleSheet.create({
  stack: { gap: SPACING.gutter },
  columns: { flexDirection: "row", gap: SPACING.section },
  column: { flex: 1 },
  textInput: { height: 160 },
  wideTextInput: { height: 320 },
});
