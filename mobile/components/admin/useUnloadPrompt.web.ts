import { useEffect } from "react";

/** Makes the browser ask before a reload or before its tab closes. */
export function useUnloadPrompt(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const requestPrompt = (event: Event) => event.preventDefault();
    window.addEventListener("beforeunload", requestPrompt);
    return () => window.removeEventListener("beforeunload", requestPrompt);
  }, [isEnabled]);
}
