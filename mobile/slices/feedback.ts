import type {
  FeedbackEntry,
  FeedbackPage,
  FeedbackReceipt,
  FeedbackRequest,
  FeedbackStatus,
} from "@chalkline/core/schemas/feedback";

import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";

const feedbackApi = api.enhanceEndpoints({ addTagTypes: ["Feedback"] }).injectEndpoints({
  endpoints: (build) => ({
    sendFeedback: build.mutation<FeedbackReceipt, FeedbackRequest>({
      query: (data) => ({ method: "POST", url: "/feedback", data }),
      invalidatesTags: ["Feedback"],
    }),
    listFeedback: build.infiniteQuery<FeedbackPage, FeedbackStatus, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg: status, pageParam: offset }) => ({
        url: "/admin/feedback",
        params: { status, offset },
      }),
      providesTags: ["Feedback"],
    }),
    setFeedbackStatus: build.mutation<null, Pick<FeedbackEntry, "id" | "status">>({
      query: ({ id, ...data }) => ({ method: "PATCH", url: `/admin/feedback/${id}`, data }),
      invalidatesTags: ["Feedback"],
    }),
  }),
});

export const {
  useSendFeedbackMutation,
  useListFeedbackInfiniteQuery,
  useSetFeedbackStatusMutation,
} = feedbackApi;
