import { errorSchema } from '@aside/contract/schemas';
import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { ZodType } from 'zod';
import type { UserRow } from '../storage/schema';
import { invalidInput } from './api-error';

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: {
    /** Where absolute URLs start, with no trailing slash. */
    origin: string;
    /** Set by `signedIn`. */
    user: UserRow;
  };
}

export type Routes = OpenAPIHono<HttpEnv>;

/** Routes that check their input, and describe themselves in /openapi.json. */
export function createRoutes(): Routes {
  return new OpenAPIHono<HttpEnv>({
    defaultHook(result) {
      if (!result.success) throw invalidInput(result.error);
    },
  });
}

interface Json<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export function json<Schema extends ZodType>(schema: Schema, description: string): Json<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function jsonBody<Schema extends ZodType>(
  schema: Schema
): Json<Schema> & { required: true } {
  return { ...json(schema, 'JSON'), required: true };
}

export const ERRORS = { default: json(errorSchema, 'An error') };

export const NO_CONTENT = { 204: { description: 'Done' }, ...ERRORS };

export const JPEG = { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } as const;
