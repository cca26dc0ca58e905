import { type AxiosResponse, HttpStatusCode, isAxiosError } from "axios";

import type { TokenManager } from "@/services/authentication/tokenManager";
import type { Adapters } from "@/services/device/interfaces";

import { createAnonymousClient } from "./anonymousClient";
import type { ApiClient } from "./types";

declare module "axios" {
  interface AxiosRequestConfig {
    sentAtMs?: number;
    isRetryAfterRefresh?: boolean;
  }
}

export interface ResponseTiming {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

export interface ResponseObserver {
  onServerResponse(timing: ResponseTiming): void;
  onServerUnreachable(): void;
}

/** Sends the access token with each request. On a 401, refreshes the token and repeats the request once. */
export function createAuthenticatedClient(
  adapters: Adapters,
  tokens: TokenManager,
  observer: ResponseObserver,
  headers: Record<string, string> = {},
): ApiClient {
  const client = createAnonymousClient(adapters);

  function observeResponse(response: AxiosResponse): AxiosResponse {
    const serverTime = response.headers["x-server-time"];
    if (serverTime) {
      const receivedAtMs = Date.now();
      observer.onServerResponse({
        serverTimeMs: Date.parse(serverTime),
        sentAtMs: response.config.sentAtMs ?? receivedAtMs,
        receivedAtMs,
      });
    }
    return response;
  }

  async function handleError(error: unknown): Promise<AxiosResponse> {
    if (!isAxiosError(error)) {
      throw error;
    }
    if (!error.response) {
      observer.onServerUnreachable();
      throw error;
    }

    const { status, config } = observeResponse(error.response);
    if (status !== HttpStatusCode.Unauthorized) {
      throw error;
    }
    if (config.isRetryAfterRefresh) {
      tokens.expireSignIn();
      throw error;
    }
    await tokens.refreshAccessToken();
    return client.request({ ...config, isRetryAfterRefresh: true });
  }

  client.interceptors.request.use((config) => {
    config.headers.set(headers);
    config.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    config.sentAtMs = Date.now();
    return config;
  });
  client.interceptors.response.use(observeResponse, handleError);
  return client;
}
