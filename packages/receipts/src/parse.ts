import type { z } from 'zod';
import { InvalidReceipt } from './types';

export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown, message: string): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new InvalidReceipt(message);
  return parsed.data;
}
