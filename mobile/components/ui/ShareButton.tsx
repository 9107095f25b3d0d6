import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/Toast";
import { resolveServerUrl } from "@/services/httpClient";
import { shareLink } from "@/services/shareLink";

/** Shares `text` with the web address of a screen, whose `path` is like "games/123". */
export function ShareButton({ text, path }: { text: string; path: string }) {
  const showToast = useToast();

  async function shareScreen() {
    try {
      const outcome = await shareLink({ text, url: resolveServerUrl(`/app/${path}`) });
      if (outcome === "copied") showToast({ message: "Link copied" });
    } catch {
      showToast({ message: "Couldn’t share the link." });
    }
  }

  return <IconButton icon="share-outline" label="Share" onPress={() => void shareScreen()} />;
}
