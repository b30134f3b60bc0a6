import { expect, it } from 'vitest';
import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres:///tracker',
  SMTP_URL: 'smtp://mail.example.com',
  MAIL_FROM: 'tracker@example.com',
  AUTH_SECRET: 'x'.repeat(32),
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT).config).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxyCount: 0,
  });
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(parseConfig({ ...ENVIRONMENT, [name]: undefined }).errors).toEqual([
    `${name} is required`,
  ]);
});

it.each([
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['SMTP_URL', 'mail.example.com'],
])('names %s when it is "%s"', (name, value) => {
  expect(parseConfig({ ...ENVIRONMENT, [name]: value }).errors).toEqual([
    expect.stringContaining(`${name} must`),
  ]);
});
