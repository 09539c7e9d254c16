import { MINUTE_MS, stripError } from '@focus/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Config } from '../config.ts';

/** An outage fails every request, and must not use up the month's quota of reports. */
const MAX_REPORTS_PER_MINUTE = 10;
const ACCEPTED = 202;

/** Logs a fault, and sends it to Raygun too once a key is set. */
export function createErrorReporter(
  { RAYGUN_API_KEY: apiKey, RAYGUN_URL }: Pick<Config, 'RAYGUN_API_KEY' | 'RAYGUN_URL'>,
  logger: FastifyBaseLogger,
) {
  let recentReports = 0;

  return (error: unknown): void => {
    logger.error({ err: error }, 'Unexpected error');
    if (!apiKey || recentReports >= MAX_REPORTS_PER_MINUTE) return;

    recentReports++;
    setTimeout(() => recentReports--, MINUTE_MS).unref();
    sendToRaygun(new URL(RAYGUN_URL), apiKey, stripError(error)).then(
      (status) => status === ACCEPTED || logger.warn({ status }, 'Raygun did not take a report'),
      (err: unknown) => logger.warn({ err }, 'Raygun did not take a report'),
    );
  };
}

async function sendToRaygun(url: URL, apiKey: string, error: Error) {
  const { Client } = await import('raygun');
  const useSSL = url.protocol === 'https:';
  const port = Number(url.port) || (useSSL ? 443 : 80);

  const response = await new Client()
    .init({ apiKey, host: url.hostname, port, useSSL })
    .send(error);
  return response?.statusCode;
}
