import type { FeedbackEntry } from "@chalkline/core/schemas/feedback";
import { openURL } from "expo-linking";

import { Avatar } from "@/components/account/Avatar";
import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { formatTimestamp } from "@/components/admin/formatTimestamp";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { useSetFeedbackStatusMutation } from "@/slices/feedback";

const REPLY_SUBJECT = encodeURIComponent("Your Chalkline feedback");

export function FeedbackCard({ entry }: { entry: FeedbackEntry }) {
  const { id, email, text, status, createdAt } = entry;
  const showToast = useToast();
  const [setStatus, { error, isLoading }] = useSetFeedbackStatusMutation();
  const isOpen = status === "open";

  function openReply(address: string) {
    openURL(`mailto:${encodeURI(address)}?subject=${REPLY_SUBJECT}`).catch(() =>
      showToast({ message: "Set up a mail app on this device to reply." }),
    );
  }

  return (
    <AdminCard
      title={email ?? "Guest"}
      subtitle={formatTimestamp(createdAt)}
      leading={
        email ? <Avatar email={email} size={36} /> : <IconTile icon="person" accent="slate" />
      }
    >
      <Text selectable>{text}</Text>
      <ErrorNotice error={error} />
      <ActionRow>
        {email !== null && (
          <Button
            label="Reply"
            icon="mail-outline"
            variant="secondary"
            onPress={() => openReply(email)}
          />
        )}
        <Button
          label={isOpen ? "Archive" : "Reopen"}
          icon={isOpen ? "archive-outline" : "arrow-undo-outline"}
          variant="secondary"
          isLoading={isLoading}
          onPress={() => void setStatus({ id, status: isOpen ? "archived" : "open" })}
        />
      </ActionRow>
    </AdminCard>
  );
}
