import type { PollPublication } from "@chalkline/core/schemas/polls";
import type { PollPreview, PollText } from "@chalkline/core/schemas/rankings";

import { api } from "@/slices/api";

const adminPollsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPollPreview: build.query<PollPreview, PollText>({
      query: (data) => ({ url: "/admin/polls/preview", method: "POST", data }),
      keepUnusedDataFor: 0,
    }),
    publishPoll: build.mutation<PollPreview, PollPublication>({
      query: (data) => ({ url: "/admin/polls", method: "POST", data }),
      invalidatesTags: ["Rankings", "Teams"],
    }),
  }),
});

export const { useGetPollPreviewQuery, usePublishPollMutation } = adminPollsApi;
