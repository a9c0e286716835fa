import type { components } from '../../src/domain/generated/api';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorResponse']['code'];
export type SyncRecord = Schemas['SyncRecord'];
export type PushResult = Schemas['PushResponse']['results'][number];
