import axios, { type AxiosInstance } from "axios";

import { API_URL } from "@/constants/apiUrl";

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(): AxiosInstance {
  return axios.create({
    baseURL: API_URL,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal returns 200 with HTML, which must fail instead of replacing cached data.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
}

/** The absolute URL of `path` on the server, such as a team's `logoUrl`. */
export function resolveServerUrl(path: string): string {
  return path.startsWith("/") ? `${API_URL}${path}` : path;
}
