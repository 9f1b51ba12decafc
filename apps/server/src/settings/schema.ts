import { LIMITS, MODEL_IDS, SLOTS, type ModelId } from '@aside/contract';
import { canServe, DEFAULT_SLOTS, PROVIDER_IDS, type ProviderId } from '@aside/models';
import proxyaddr from 'proxy-addr';
import { z } from 'zod';
import { billingSettings } from '../billing/settings';

function count(min = 1, max = Number.MAX_SAFE_INTEGER): z.ZodType<number> {
  const range = max === Number.MAX_SAFE_INTEGER ? `${min} or more` : `from ${min} to ${max}`;
  const error = `must be a whole number ${range}, in digits only`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine(value => value >= min && value <= max, error);
}

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const secretText = z.string().regex(/^[\w!#$%&*+./:=?@^|~-]+$/, 'must hold no spaces or quotes');

const publicUrl = z
  .url({ protocol: /^https$/, error: 'must be an https address', abort: true })
  .transform(text => new URL(text))
  .refine(url => url.href === `${url.origin}/`, 'must have no path, as in https://aside.example')
  .transform(url => url.origin);

const proxies = z
  .string()
  .prefault('')
  .transform((text, context) => {
    try {
      return proxyaddr.compile(text.split(/[\s,]+/).filter(Boolean));
    } catch {
      context.addIssue('must be addresses or ranges with commas between, as in 10.0.0.0/8, ::1');
      return z.NEVER;
    }
  });

const fingerprints = z
  .string()
  .transform(text =>
    text
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean)
  )
  .pipe(
    z.array(
      z
        .string()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints, as in AB:CD:…')
    )
  );

function slot(id: ModelId): z.ZodType<(typeof DEFAULT_SLOTS)[ModelId]> {
  const { group } = SLOTS[id];
  const able = PROVIDER_IDS.filter(provider => canServe(provider, group));
  const error = `must be provider:model, where the provider is one of ${able.join(', ')}`;
  return z
    .string()
    .transform(text => {
      const [provider = '', ...model] = text.split(':');
      return { provider: provider.trim().toLowerCase(), model: model.join(':').trim() };
    })
    .pipe(z.object({ provider: z.enum(able, error), model: z.string().min(1, error) }))
    .default(DEFAULT_SLOTS[id]);
}

export function settingName<Id extends string>(id: Id): `ASIDE_${Uppercase<Id>}` {
  return `ASIDE_${id.toUpperCase() as Uppercase<Id>}`;
}

const providerSettings = Object.fromEntries(
  PROVIDER_IDS.flatMap(id => [
    [`${settingName(id)}_KEY`, secretText.optional()],
    [`${settingName(id)}_URL`, webUrl.optional()],
    [`${settingName(id)}_RETRY_URL`, webUrl.optional()],
  ])
) as Record<
  `ASIDE_${Uppercase<ProviderId>}_${'KEY' | 'URL' | 'RETRY_URL'}`,
  z.ZodOptional<z.ZodString>
>;

const slotSettings = Object.fromEntries(MODEL_IDS.map(id => [settingName(id), slot(id)])) as Record<
  `ASIDE_${Uppercase<ModelId>}`,
  ReturnType<typeof slot>
>;

export const settingsSchema = z.object({
  ASIDE_PORT: count(0, 65535).default(8787).describe('0 takes any free port'),
  ASIDE_HOST: z.string().default('127.0.0.1').describe('The address to listen on'),
  ASIDE_PUBLIC_URL: publicUrl.optional().describe('What cards link to. Turns local mode off'),
  ASIDE_CONTACT: z.email('must be an email address').optional().describe('Shown in the terms'),
  ASIDE_LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error', 'silent']))
    .default('info'),
  ASIDE_TRUSTED_PROXIES: proxies.describe('Whose X-Forwarded-For is believed'),

  ASIDE_DATA_DIR: z
    .string()
    .regex(/^[^~]/, 'must be written out: only a shell knows what ~ means')
    .default('.aside')
    .describe('SQLite, media and the signing secret'),
  ASIDE_DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),
  ASIDE_S3_URL: webUrl.optional().describe('The bucket, with any prefix'),
  ASIDE_S3_KEY: secretText.optional(),
  ASIDE_S3_SECRET: secretText.optional(),
  ASIDE_S3_REGION: secretText.optional().describe('Where the address does not tell it'),
  ASIDE_SECRET: z
    .string()
    .min(16, 'must be at least 16 characters')
    .optional()
    .describe('Signs media URLs'),

  ...providerSettings,
  ...slotSettings,
  ASIDE_DEADLINE_MS: count(1, LIMITS.deadlineMs)
    .default(LIMITS.deadlineMs)
    .describe('Over both attempts'),
  ASIDE_TEXT_SILENCE_MS: count().default(20_000).describe('Before a first attempt is retried'),
  ASIDE_IMAGE_SILENCE_MS: count().default(40_000).describe('The same for an image'),

  ASIDE_BODY_BYTES: count().default(64 * 1024),
  ASIDE_NOTIFICATION_BYTES: count().default(256 * 1024),
  ASIDE_PHOTO_BYTES: count().default(LIMITS.photoBytes),
  ASIDE_PHOTO_PIXELS: count().default(50_000_000),
  ASIDE_ANSWER_LENGTH: count().default(64_000).describe('In UTF-16 units'),
  ASIDE_RUNNING_PER_USER: count().default(8),
  ASIDE_UNCOUNTED_PER_DAY: count().default(50).describe('Cancelled or failed, per free user'),
  ASIDE_UPLOADS_PER_HOUR: count().default(200).describe('Per user'),
  ASIDE_UPLOADS_AT_ONCE: count().default(100).describe('Per process'),
  ASIDE_UPLOADS_AT_ONCE_PER_USER: count().optional().describe('Per process'),
  ASIDE_EVENTS_PER_HOUR: count().default(1000).describe('Per user'),
  ASIDE_REPORTS_PER_HOUR: count().default(10).describe('Per user or client address'),
  ASIDE_HELD_POLLS: count().default(20_000).describe('Per process'),
  ASIDE_HELD_POLLS_PER_USER: count().optional().describe('Per process'),
  ASIDE_SESSIONS_PER_HOUR: count().optional().describe('Per client address'),
  ASIDE_FREE_REQUESTS_PER_DAY: count().optional().describe('By all free users together'),

  ASIDE_APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional()
    .describe('With ASIDE_APPLE_BUNDLE_ID, lets a card link open the app'),
  ASIDE_GOOGLE_CERT_SHA256: fingerprints.optional().describe('The same with ASIDE_GOOGLE_PACKAGE'),
  ...billingSettings,
});

/** Limits that guard against strangers, and so have no default in local mode. */
export const PUBLIC_DEFAULTS = {
  ASIDE_HELD_POLLS_PER_USER: '32',
  ASIDE_UPLOADS_AT_ONCE_PER_USER: '4',
  ASIDE_SESSIONS_PER_HOUR: '30',
  ASIDE_FREE_REQUESTS_PER_DAY: '10000',
};

export type SettingValues = z.infer<typeof settingsSchema>;
