import { STATUS_CODES } from "node:http";

import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import type { ErrorResponse } from "@/contract/purchase";

import { RefusalError } from "./errors";

/** Maps an error to a response. Whatever is not known to be the request's fault is a 503, which the app retries. */
export function handleError(
  error: FastifyError | RefusalError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  if (error instanceof RefusalError) {
    request.log.info({ refusalCode: error.code }, error.message);
    reply.code(error.code === "invalid_request" ? 400 : 402);
    return { code: error.code, message: error.message };
  }

  // Fastify and its plugins set statusCode for malformed JSON, the body limit and the rate limit.
  if (error.statusCode !== undefined && error.statusCode < 500) return createStatusResponse(reply, error.statusCode);

  request.log.error({ err: error }, "Request failed");
  return createStatusResponse(reply, 503);
}

/** Replaces the default handler, which logs the full URL. */
export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): ErrorResponse {
  return createStatusResponse(reply, 404);
}

function createStatusResponse(reply: FastifyReply, statusCode: number): ErrorResponse {
  reply.code(statusCode);
  return { message: STATUS_CODES[statusCode] };
}
