import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import type { Interceptor } from "@/test/fakeServer/fakeTransport";

/** Forwards reads, and loses every other request. */
export const dropWrites: Interceptor = ({ method }, forwardRequest) =>
  method === "GET" ? forwardRequest() : null;

/** Forwards every request, and loses its response. */
export const dropResponses: Interceptor = (_request, forwardRequest) => {
  forwardRequest();
  return null;
};

/** Forwards reads, and answers every other request with `status` and `code`. */
export function failWrites(status: number, code: string): Interceptor {
  return ({ method }, forwardRequest) =>
    method === "GET" ? forwardRequest() : createErrorResponse(status, code);
}

/** Forwards every request at once, and delivers its response after `delayMs`. */
export function delayResponses(delayMs: number): Interceptor {
  return async (_request, forwardRequest) => {
    const response = forwardRequest();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return response;
  };
}
