import { resolveServerUrl } from "@/services/httpClient";

export const PRESS_BOX_URL = resolveServerUrl("/app/press-box");
