import { getTeamSport } from "@chalkline/core/games/sports";
import { useState } from "react";

import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { FileChooserCard } from "@/components/corrections/FileChooserCard";
import type { CheckedKey } from "@/components/pressBox/KeyForm";
import { SenderPanel } from "@/components/pressBox/SenderPanel";
import { Button } from "@/components/ui/Button";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { SportToggle } from "@/components/ui/SportToggle";
import { useToast } from "@/components/ui/Toast";
import { Toggle } from "@/components/ui/Toggle";
import { useSport } from "@/hooks/useSport";
import type { FileWatcher, WatchedFile } from "@/services/pressBox/types";

const LEAVE_PROMPT = {
  title: "Stop sending?",
  message: "Fans get no more updates from this press box once you leave the page.",
  confirmLabel: "Stop and leave",
  cancelLabel: "Keep sending",
};

interface FileConnectionProps {
  watcher: FileWatcher;
  checkedKey: CheckedKey;
  onForgetKey: () => void;
}

export function FileConnection({ watcher, checkedKey, onForgetKey }: FileConnectionProps) {
  const { feedKey, name, teamId } = checkedKey;
  const showToast = useToast();
  const [preferredSport] = useSport();
  const [sport, setSport] = useState(teamId ? getTeamSport(teamId) : preferredSport);
  const [file, setFile] = useState<WatchedFile | null>(null);
  const [isTest, setIsTest] = useState(false);

  async function chooseFile() {
    try {
      const pickedFile = await watcher.pickFile();
      if (pickedFile) setFile(pickedFile);
    } catch {
      showToast({ message: "This browser’s settings don’t let the page open files." });
    }
  }

  return (
    <>
      {file && <SenderPanel {...{ watcher, file, feedKey, sport, isTest }} />}
      {!file && !teamId && <SportToggle value={sport} onChange={setSport} />}
      <SettingsGroup title={file ? "Connection" : undefined}>
        <SettingsRow
          icon="key"
          accent="teal"
          label={name}
          hint={`Sends ${sport} games`}
          control={!file && <Button label="Forget key" variant="text" onPress={onForgetKey} />}
        />
        {file && (
          <SettingsRow
            icon="document-text"
            accent="blue"
            label={file.name}
            hint="Choose another file"
            onPress={() => void chooseFile()}
          />
        )}
        <SettingsRow
          icon="flask"
          accent="violet"
          label="Test mode"
          hint="Checks the file, and stores nothing"
          control={<Toggle label="Test mode" value={isTest} onChange={setIsTest} />}
        />
      </SettingsGroup>
      {file ? (
        <Button label="Stop" icon="stop" variant="secondary" onPress={() => setFile(null)} />
      ) : (
        <FileChooserCard
          title="Choose the game file"
          hint="Pick the XML file that your scoring program rewrites after each play."
          onPress={() => void chooseFile()}
        />
      )}
      <DiscardGuard hasChanges={file !== null && !isTest} prompt={LEAVE_PROMPT} />
    </>
  );
}
