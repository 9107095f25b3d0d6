import type { Sport } from "@chalkline/core/games/sports";
import type { FeedResponse } from "@chalkline/core/schemas/feed";
import type {
  FeedKeyOwner,
  PressBoxReport,
  PressBoxSummary,
} from "@chalkline/core/schemas/feedKeys";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { api } from "@/slices/api";
import { NETWORK_ERROR } from "@/utils/apiError";

interface FilePost {
  feedKey: string;
  sport: Sport;
  bytes: ArrayBuffer;
}

function buildFileRequest(url: string, { feedKey, sport, bytes }: FilePost) {
  const headers = { Authorization: `Bearer ${feedKey}`, "Content-Type": "application/xml" };
  return { method: "POST", url, params: { sport }, headers, data: bytes };
}

function summarizeGame({ game, box, plays }: GameDetail): PressBoxSummary {
  return {
    game,
    playerCount: new Set(box.map((line) => line.playerId ?? line.name)).size,
    playCount: plays.length,
    lastPlayText: plays.at(-1)?.text ?? null,
  };
}

/** These requests carry a feed key in place of the session's token. */
export const pressBoxApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkFeedKey: build.mutation<FeedKeyOwner, string>({
      query: (feedKey) => ({ url: "/feed/key", headers: { Authorization: `Bearer ${feedKey}` } }),
    }),
    testPressBoxFile: build.mutation<PressBoxReport, FilePost>({
      query: (post) => buildFileRequest("/feed/statcrew/test", post),
    }),
    /** Posts a file, then reads its game as a fan does. */
    postPressBoxFile: build.mutation<PressBoxReport, FilePost>({
      async queryFn(post, _api, _options, sendRequest) {
        const response = await sendRequest(buildFileRequest("/feed/statcrew", post));
        const result = (response.data as FeedResponse | undefined)?.results[0];
        if (!result) return { error: response.error ?? NETWORK_ERROR };
        const { gameId, ...report } = result;
        if (gameId === null) return { data: { ...report, summary: null } };

        const { data, error } = await sendRequest({ url: `/games/${gameId}` });
        return error
          ? { error }
          : { data: { ...report, summary: summarizeGame(data as GameDetail) } };
      },
    }),
  }),
});

export const { useCheckFeedKeyMutation } = pressBoxApi;
