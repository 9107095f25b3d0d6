import type { ErrorResponse } from "@chalkline/core/schemas/common";
import { STALE_SECONDS_HEADER } from "@chalkline/core/schemas/headers";
import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from "axios";

import { type ApiError, GENERIC_ERROR_MESSAGE, NETWORK_ERROR } from "@/utils/apiError";

/** The extra argument of every thunk. */
export interface ThunkServices {
  httpClient: AxiosInstance;
}

export interface ResponseMeta {
  /** Set if the server could not reach its database: the time since the response was current. */
  staleMs?: number;
}

function readResponseMeta({ headers }: AxiosResponse): ResponseMeta {
  const staleSeconds = Number(headers[STALE_SECONDS_HEADER]);
  return Number.isNaN(staleSeconds) ? {} : { staleMs: staleSeconds * 1000 };
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
  if (!error.response || error.response.status < 400) return NETWORK_ERROR;
  const { status, data } = error.response;
  return { status, code: "unexpected_response", message: GENERIC_ERROR_MESSAGE, ...data?.error };
}

export const axiosBaseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  request,
  { extra, signal },
) => {
  const { httpClient } = extra as ThunkServices;
  try {
    const response = await httpClient.request<unknown>({ ...request, signal });
    return {
      data: response.status === 204 ? null : response.data,
      meta: readResponseMeta(response),
    };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};
