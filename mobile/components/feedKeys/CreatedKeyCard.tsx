import { setStringAsync } from "expo-clipboard";

import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { InsetBox } from "@/components/admin/InsetBox";
import { PRESS_BOX_URL } from "@/components/pressBox/pageUrl";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";

function writeInstructions(feedKey: string): string {
  return [
    "To put your games live on Chalkline:",
    `1. On the scorer’s computer, open ${PRESS_BOX_URL} in Chrome or Edge.`,
    `2. Paste this key, and keep it private: ${feedKey}`,
    "3. Choose the XML file that your scoring program writes, and leave the tab open.",
  ].join("\n");
}

export function CreatedKeyCard({ name, feedKey }: { name: string; feedKey: string }) {
  const showToast = useToast();

  async function copyText(text: string) {
    const isCopied = await setStringAsync(text);
    showToast({ message: isCopied ? "Copied" : "Couldn’t copy. Select the key instead." });
  }

  return (
    <AdminCard
      title={`${name} has its key`}
      subtitle="Copy it now. It is never shown again."
      leading={<IconTile icon="key" accent="green" />}
    >
      {Object.entries({ "Feed key": feedKey, "Press-box page": PRESS_BOX_URL }).map(
        ([label, value]) => (
          <InsetBox key={label}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text selectable variant="label">
              {value}
            </Text>
          </InsetBox>
        ),
      )}
      <ActionRow>
        <Button label="Copy key" variant="secondary" onPress={() => void copyText(feedKey)} />
        <Button
          label="Copy instructions"
          icon="copy"
          onPress={() => void copyText(writeInstructions(feedKey))}
        />
      </ActionRow>
    </AdminCard>
  );
}
