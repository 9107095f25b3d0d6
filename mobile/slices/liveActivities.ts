import type {
  ActivityRegistration,
  RegistrationResult,
} from "@chalkline/core/schemas/liveActivities";

import { api } from "@/slices/api";

export const liveActivitiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    registerActivity: build.mutation<RegistrationResult, ActivityRegistration>({
      query: (data) => ({ method: "PUT", url: "/live-activities", data }),
    }),
    unregisterActivity: build.mutation<null, string>({
      query: (token) => ({ method: "DELETE", url: "/live-activities", data: { token } }),
    }),
  }),
});
