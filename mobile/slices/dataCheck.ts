import type { SeasonQuery } from "@chalkline/core/schemas/common";
import type { DataCheck } from "@chalkline/core/schemas/dataCheck";

import { api } from "@/slices/api";

export const { useGetDataCheckQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getDataCheck: build.query<DataCheck, SeasonQuery>({
      query: (params) => ({ url: "/admin/data-check", params }),
      providesTags: ["Games"],
    }),
  }),
});
