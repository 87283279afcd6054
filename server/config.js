import { isIP } from 'node:net';
import { homedir } from 'node:os';
import path from 'node:path';
import * as field from '../rules/fields.js';
import { OperatorError } from './errors.js';

const { optional, text } = field;

const address = (protocols, message) =>
  text(2000).test('address', message, (value) => !value || protocols.includes(URL.parse(value)?.protocol));

const SMTP_EXAMPLE = 'Must be an address such as smtp://user:password@mail.example.org:587';

const itemsOf = (list) => list.split(',').map((item) => item.trim());

function isProxy(item) {
  const [, ip, bits] = /^(.*?)(?:\/([1-9]\d*))?$/s.exec(item);
  return item === 'loopback' || Number(bits ?? 1) <= { 4: 32, 6: 128 }[isIP(ip)];
}

/** `jobs@example.org` or `Agency <jobs@example.org>` as `{name, address}`; undefined for anything else. */
function readSender(typed) {
  const [, name = '', address = typed] = /^"?(.*?)"?\s*<(.+)>$/.exec(typed) ?? [];
  return field.email().isValidSync(address) ? { name, address: address.trim() } : undefined;
}

const settings = field.record({
  PORT: optional(field.whole(0, 65535)),
  HOST: optional(text()),
  PUBLIC_URL: optional(
    address(['http:', 'https:'], 'Must be an address such as https://supply.example.org').test(
      'origin',
      'Must have no path',
      (value) => !URL.canParse(value) || new URL(value).pathname === '/',
    ),
  ),
  TRUST_PROXY: optional(
    text(2000).test(
      'proxies',
      'Must list your proxies’ IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
      (value) => !value || itemsOf(value).every(isProxy),
    ),
  ),
  DATA_DIR: optional(text(2000)),
  DATABASE_URL: optional(address(['postgres:', 'postgresql:'], 'Must be an address that starts postgres://')),
  AGENCY_NAME: optional(text()),
  AGENCY_PHONE: optional(field.phone()),
  AGENCY_EMAIL: optional(field.email()),
  SMTP_URL: optional(
    address(['smtp:', 'smtps:'], SMTP_EXAMPLE).test(
      'host',
      SMTP_EXAMPLE,
      (value) => !value || !!URL.parse(value)?.host,
    ),
  ),
  MAIL_FROM: optional(
    text().test('sender', 'Must be the address that mail comes from, such as jobs@example.org', (value, { parent }) =>
      value ? Boolean(readSender(value)) : !parent.SMTP_URL,
    ),
  ),
  DRAFT_SPACE_MB: optional(field.whole(1, 10_000_000)),
  DISK_RESERVE_MB: optional(field.whole(0, 10_000_000)),
  LOG_LEVEL: optional(field.choice(['info', 'warn', 'error', 'silent'])),
});

export function readConfig(env) {
  const { value, fields } = field.check(settings, { ...env });
  if (fields) {
    throw new OperatorError(
      Object.entries(fields)
        .map(([name, reason]) => `${name}: ${reason}`)
        .join('\n'),
    );
  }
  return {
    port: value.PORT ?? 3000,
    host: value.HOST ?? '127.0.0.1',
    publicUrl: value.PUBLIC_URL && new URL(value.PUBLIC_URL).origin,
    trustProxy: value.TRUST_PROXY ? itemsOf(value.TRUST_PROXY) : false,
    dataDir: path.resolve(value.DATA_DIR ?? path.join(homedir(), '.supply-teacher-jobs')),
    databaseUrl: value.DATABASE_URL,
    draftSpaceMb: value.DRAFT_SPACE_MB,
    diskReserveMb: value.DISK_RESERVE_MB,
    logLevel: value.LOG_LEVEL ?? 'warn',
    mail: value.SMTP_URL && { url: value.SMTP_URL, from: readSender(value.MAIL_FROM) },
    agency: { name: value.AGENCY_NAME ?? 'Supply Teacher Jobs', phone: value.AGENCY_PHONE, email: value.AGENCY_EMAIL },
  };
}

export const publicUrlOf = (config) => config.publicUrl ?? `http://localhost:${config.port}`;
