import { COLLECTION_NAMES } from '@/domain/records/enums';

export const PENDING_COMMIT_KEY = 'pendingCommit';
export const SCHEMA_VERSION_KEY = 'schemaVersion';

/** The keys that a commit can write, each holding JSON. */
export const DATA_KEYS = [SCHEMA_VERSION_KEY, ...COLLECTION_NAMES] as const;

export type DataKey = (typeof DATA_KEYS)[number];
