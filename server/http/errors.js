import { MESSAGES, Refusal } from '@fmd/core/errors.js';
import { isDiskFull } from '../platform/database/failures.js';

const REASONS = { 404: 'not_found', 413: 'too_large', 414: 'too_large', 429: 'rate_limited' };

function explain({ message, validation }) {
  const allowed = validation?.[0].params.allowedValues;
  return allowed ? `${message}: ${allowed.join(', ')}` : message;
}

/** Every failure leaves as `{ reason, message }`, and an unexpected one gives nothing away. */
export function answerError(error, request, reply) {
  if (error instanceof Refusal) {
    const { status, reason, message, details } = error;
    if (details.retryAfter) reply.header('retry-after', details.retryAfter);
    return reply.code(status).send({ reason, message, ...details });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const reason = REASONS[error.statusCode] ?? 'invalid';
    return reply.code(error.statusCode).send({ reason, message: explain(error) });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (isDiskFull(error)) {
    const message = 'The server is out of disk space, so nothing was saved.';
    return reply.code(507).send({ reason: 'disk_full', message });
  }
  return reply.code(500).send({ reason: 'unavailable', message: MESSAGES.unavailable });
}

export const answerNotFound = (_request, reply) =>
  reply.code(404).send({ reason: 'not_found', message: 'There is no such route.' });
