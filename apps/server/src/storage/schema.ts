import type {
  CaptionPosition,
  FailureCode,
  ModelId,
  RequestKind,
  RequestStatus,
} from '@aside/contract';
import type { Kysely } from 'kysely';
import type { BillingTables } from '../billing/tables';

/** Both engines store a flag as an integer, and a time as epoch milliseconds. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface UserRow {
  id: string;
  /** Null once the account is deleted. */
  tokenHash: string | null;
  accountToken: string;
  createdAt: number;
  timezone: string;
  locationConsent: Flag;
  aiConsent: Flag;
  windowStart: number | null;
  used: number;
  /** The same kind of window, over failed and cancelled requests. */
  uncountedStart: number | null;
  uncounted: number;
  /** The `seq` of the newest request. */
  lastSeq: number;
  /** Requests up to this `seq` are deleted, whether or not they have been erased yet. */
  clearedSeq: number;
  /** Set while there is something left to erase. */
  erasingSince: number | null;
}

/** A request's location has no column on purpose. */
export interface RequestFacts {
  id: string;
  userId: string;
  seq: number;
  model: ModelId;
  modelLabel: string;
  demo: Flag;
  kind: RequestKind;
  captionPosition: CaptionPosition | null;
  inputImageKey: string | null;
  followUpCard: string | null;
  followUpRequest: string | null;
  usedLocation: Flag;
  status: RequestStatus;
  errorCode: FailureCode | null;
  createdAt: number;
  finishedAt: number | null;
  /** Set while it runs, and renewed by the process that runs it. Holds one unit of quota. */
  leaseUntil: number | null;
  imageKey: string | null;
  thumbnailKey: string | null;
  imageWidth: number | null;
  imageHeight: number | null;
  tokensIn: number | null;
  tokensOut: number | null;
}

interface Question {
  prompt: string;
  caption: string | null;
}

interface ResponseText {
  text: string | null;
  /** A JSON array of Source. */
  sources: string | null;
}

/** A request joined with its words, which are stored apart for the reason in `blank.ts`. */
export interface RequestRow extends RequestFacts, Question, ResponseText {}

export interface MediaRow {
  key: string;
  userId: string;
  /** The request that it is erased with. */
  requestId: string | null;
  width: number;
  height: number;
  /** Null while a request keeps it. */
  expiresAt: number | null;
}

export interface CardRow {
  id: string;
  shareToken: string;
  requestId: string;
  /** Tells one request's cards apart, such as the same image under two captions. */
  variant: string;
  preview: string;
  /** The image that the card shows, caption included. Null for a text card. */
  imageKey: string | null;
  imageWidth: number | null;
  imageHeight: number | null;
  thumbnailKey: string | null;
  createdAt: number;
}

export interface ReportRow {
  id: string;
  requestId: string;
  shareToken: string | null;
  /** Null for a report from the public page. */
  reporterId: string | null;
  reason: string;
  createdAt: number;
}

export interface UsageEventRow {
  id: string;
  userId: string;
  type: 'request' | 'send' | 'upgrade_view';
  model: ModelId | null;
  at: number;
  /** How a request ended. */
  status: RequestStatus | null;
  tokensIn: number | null;
  tokensOut: number | null;
}

export interface AllowanceRow {
  key: string;
  used: number;
  endsAt: number;
}

export interface Tables extends BillingTables {
  users: UserRow;
  requests: RequestFacts;
  questions: Question & { requestId: string };
  responses: ResponseText & { requestId: string };
  media: MediaRow;
  cards: CardRow;
  reports: ReportRow;
  usageEvents: UsageEventRow;
  allowances: AllowanceRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
