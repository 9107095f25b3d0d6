import { useState } from "react";

import { FileConnection } from "@/components/pressBox/FileConnection";
import { type CheckedKey, KeyForm } from "@/components/pressBox/KeyForm";
import { PRESS_BOX_URL } from "@/components/pressBox/pageUrl";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { fileWatcher } from "@/services/pressBox/fileWatcher";
import { storeFeedKey } from "@/services/pressBox/storedFeedKey";

export function PressBoxScreen() {
  const [checkedKey, setCheckedKey] = useState<CheckedKey | null>(null);

  async function forgetKey() {
    await storeFeedKey(null);
    setCheckedKey(null);
  }

  if (!fileWatcher) {
    return (
      <Screen title="Press box">
        <EmptyState
          icon="laptop-outline"
          accent="teal"
          title="Use Chrome or Edge"
          message={`Google Chrome and Microsoft Edge on a computer can watch your scoring program’s file, at an https address. Firefox, Safari and phones can’t. On the scorer’s computer, open ${PRESS_BOX_URL}`}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Press box" width={checkedKey ? "regular" : "narrow"}>
      {checkedKey ? (
        <FileConnection
          watcher={fileWatcher}
          checkedKey={checkedKey}
          onForgetKey={() => void forgetKey()}
        />
      ) : (
        <KeyForm onChecked={setCheckedKey} />
      )}
    </Screen>
  );
}
