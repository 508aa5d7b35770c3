import { parseConfig } from '../../server/src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://seeklar:secret@127.0.0.1:5432/seeklar',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  FEEDBACK_FROM: 'app@seeklar.test',
  FEEDBACK_TO: 'team@seeklar.test',
  PORT: '8080',
};

it('defaults to loopback, 60 messages a minute and no trusted proxy', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    FEEDBACK_RATE_LIMIT: 60,
    TRUSTED_PROXIES: [],
  });
});

it('names every missing or blank variable', () => {
  expect(() => parseConfig({ SMTP_URL: ' ', PORT: '' })).toThrow(
    'Invalid environment: DATABASE_URL is missing; SMTP_URL is missing; FEEDBACK_FROM is missing; ' +
      'FEEDBACK_TO is missing; PORT is missing',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/seeklar'],
  ['SMTP_URL', '127.0.0.1:2525'],
  ['FEEDBACK_FROM', 'seeklar.test'],
  ['FEEDBACK_TO', 'team@'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['HOST', 'http://127.0.0.1'],
  ['FEEDBACK_RATE_LIMIT', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '127.0.0.0/33'],
])('names %s for the value "%s"', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} is invalid, expected`);
});

it('omits the password of an invalid URL from the error', () => {
  const parseInvalidUrl = (): unknown =>
    parseConfig({ ...REQUIRED_VARIABLES, SMTP_URL: 'imap://app:secret@127.0.0.1' });

  expect(parseInvalidUrl).toThrow(expect.objectContaining({ message: expect.not.stringContaining('secret') }));
});

it('omits the password of an unparsable URL from the error', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: 'postgres://app:secret@127.0.0.1:port' })).toThrow(
    new Error('Invalid environment: DATABASE_URL is invalid, expected postgres://user:password@host:port/database'),
  );
});

it('splits TRUSTED_PROXIES at commas', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

  expect(config.TRUSTED_PROXIES).toEqual(['127.0.0.0/8', '::1']);
});
