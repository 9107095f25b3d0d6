import { Notice } from "@/components/ui/Notice";
import { getErrorMessage } from "@/utils/apiError";

/** Says why a request failed. Renders nothing without `error`. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
