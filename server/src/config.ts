import { isIP } from 'node:net';
import path from 'node:path';

import * as v from 'valibot';

import { createEmailSchema, createUrlSchema } from '../../config/settingSchemas';
import { createIntegerSchema } from '../../src/services/validation';

export const DEFAULT_BUNDLE_PATH = path.join(__dirname, '../../assets/content/bundle.json');
export const DEFAULT_FEEDBACK_RATE_LIMIT = 60;

const MAX_HOST_NAME_LENGTH = 253;
const HOST_NAME_LABEL_PATTERN = /^(?!-)[a-z\d-]{1,63}(?<!-)$/i;
const CIDR_SUFFIX_PATTERN = /\/(0|[1-9]\d*)$/;

function createIntegerVariableSchema(min: number, max: number): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(v.string(), v.transform(Number), createIntegerSchema(min, max)),
    `expected an integer from ${min} to ${max}`,
  );
}

/** Unlike `isIP`, rejects an IPv6 zone id such as %eth0. */
function isIpAddress(text: string): boolean {
  return isIP(text) !== 0 && !text.includes('%');
}

function isHost(text: string): boolean {
  const hostName = text.replace(/\.$/, '');
  const hasValidLabels = hostName.split('.').every((label) => HOST_NAME_LABEL_PATTERN.test(label));
  return isIpAddress(text) || (hasValidLabels && hostName.length <= MAX_HOST_NAME_LENGTH);
}

function isIpAddressOrCidrRange(text: string): boolean {
  const [address, prefixLength = '0'] = text.split(CIDR_SUFFIX_PATTERN);
  return isIpAddress(address) && Number(prefixLength) <= (isIP(address) === 4 ? 32 : 128);
}

const mailAddressSchema = createEmailSchema('expected a mail address such as feedback@example.org');

// Every check has its own message, because valibot's default messages quote the value.
const environmentSchema = v.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:/i, 'expected postgres://user:password@host:port/database'),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/[^/?#\s]/i, 'expected smtp(s)://user:password@host:port'),
  FEEDBACK_FROM: mailAddressSchema,
  FEEDBACK_TO: mailAddressSchema,
  PORT: createIntegerVariableSchema(0, 65_535),
  HOST: v.optional(v.pipe(v.string(), v.check(isHost, 'expected an IP address or a host name')), '127.0.0.1'),
  FEEDBACK_RATE_LIMIT: v.optional(createIntegerVariableSchema(1, 1_000_000), String(DEFAULT_FEEDBACK_RATE_LIMIT)),
  TRUSTED_PROXIES: v.pipe(
    v.optional(v.string(), ''),
    v.transform((list) => (list === '' ? [] : list.split(',').map((address) => address.trim()))),
    v.everyItem(isIpAddressOrCidrRange, 'expected comma-separated IP addresses or CIDR ranges'),
  ),
  BUNDLE_PATH: v.optional(v.string(), DEFAULT_BUNDLE_PATH),
  NODE_ENV: v.optional(v.string()),
});

export type Config = v.InferOutput<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable. It omits values, because URLs hold passwords. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = v.safeParse(environmentSchema, variables);
  if (result.success) return result.output;

  const problems = result.issues.map((issue) => {
    const name = String(issue.path?.[0].key);
    return name in variables ? `${name} is invalid, ${issue.message}` : `${name} is missing`;
  });
  throw new Error(`Invalid environment: ${[...new Set(problems)].join('; ')}`);
}
