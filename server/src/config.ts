import path from 'node:path';

import { z } from 'zod';

export const DEFAULT_BUNDLE_PATH = path.join(__dirname, '../../assets/content/bundle.json');
export const DEFAULT_FEEDBACK_RATE_LIMIT = 60;

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `expected an integer from ${min} to ${max}`;
  return z.string().transform(Number).pipe(z.int({ error }).min(min, { error }).max(max, { error }));
}

const mailAddressSchema = z.email({ error: 'expected a mail address such as feedback@example.org' });

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://user:password@host:port/database' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'expected smtp(s)://user:password@host:port' }),
  FEEDBACK_FROM: mailAddressSchema,
  FEEDBACK_TO: mailAddressSchema,
  PORT: createIntegerSchema(0, 65_535),
  HOST: z.union([z.ipv6(), z.hostname()], { error: 'expected an IP address or a host name' }).default('127.0.0.1'),
  FEEDBACK_RATE_LIMIT: createIntegerSchema(1, 1_000_000).default(DEFAULT_FEEDBACK_RATE_LIMIT),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine((addresses) => addresses.every((address) => proxyAddressSchema.safeParse(address).success), {
      error: 'expected comma-separated IP addresses or CIDR ranges',
    })
    .default([]),
  BUNDLE_PATH: z.string().default(DEFAULT_BUNDLE_PATH),
  NODE_ENV: z.string().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable. It omits values, because URLs hold passwords. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = environmentSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid, ${issue.message}` : `${name} is missing`;
  });
  throw new Error(`Invalid environment: ${[...new Set(problems)].join('; ')}`);
}
