import { createHmac } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import { DAY_MS, HOUR_MS } from '@focus/domain';
import type { FastifyRequest } from 'fastify';

import type { Services } from '../services.ts';
import { takeAllowance, type Allowance } from './allowances.ts';

/** A source is an IPv4 address, or the IPv6 /64 that one household or host has to itself. */
export function limitRequestsFrom(services: Services, request: Pick<FastifyRequest, 'ip'>) {
  return take(services, normalizeIP(request.ip), {
    kind: 'source',
    limit: services.config.HOURLY_SIGN_IN_REQUESTS_PER_SOURCE,
    periodMs: HOUR_MS,
    message: 'Too many sign-in attempts from this network.',
  });
}

export function mailAllowanceOfSource(
  services: Services,
  request: Pick<FastifyRequest, 'ip'>,
): Allowance {
  return {
    kind: 'mail',
    holder: keyedHash(services, normalizeIP(request.ip)),
    limit: services.config.DAILY_MAILS_PER_SOURCE,
    periodMs: DAY_MS,
    message: 'Too many emails were sent from this network.',
  };
}

export function limitCodesFor(services: Services, email: string) {
  return take(services, email, {
    kind: 'code',
    limit: services.config.HOURLY_CODES_PER_ADDRESS,
    periodMs: HOUR_MS,
    message: 'Too many codes were sent to this address.',
  });
}

/** Each new code brings new tries, so the tries are also counted across codes. */
export function limitGuessesFor(services: Services, email: string) {
  return take(services, email, {
    kind: 'guess',
    limit: services.config.DAILY_GUESSES_PER_ADDRESS,
    periodMs: DAY_MS,
    message: 'Too many codes were tried for this address.',
  });
}

/** Keyed, since a plain hash of six digits or of an IP address is undone by trying them all. */
export function keyedHash({ config }: Services, text: string): string {
  return createHmac('sha256', config.TOKEN_SECRET).update(`hash ${text}`).digest('hex');
}

function take(services: Services, address: string, allowance: Omit<Allowance, 'holder'>) {
  const holder = keyedHash(services, address);
  return takeAllowance({ db: services.db, now: services.now() }, { ...allowance, holder });
}
