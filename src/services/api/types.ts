import type { components, paths } from '../../domain/generated/api';

type Schemas = components['schemas'];
type QueryOf<Path extends '/sync' | '/library'> = NonNullable<
  paths[Path]['get']['parameters']['query']
>;

export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type Credentials =
  paths['/auth/signin']['post']['requestBody']['content']['application/json'];
export type PasswordReset =
  paths['/auth/password-reset/confirm']['post']['requestBody']['content']['application/json'];
export type PushRequest = Omit<Schemas['PushRequest'], 'ownerId'>;
export type PushResponse = Schemas['PushResponse'];
export type PushResult = PushResponse['results'][number];
export type PullQuery = Omit<QueryOf<'/sync'>, 'ownerId'>;
export type PullResponse = Schemas['PullResponse'];
export type LibraryQuery = QueryOf<'/library'>;
export type LibraryPage = Schemas['LibraryPage'];

export interface SyncApi {
  /** Resolves for a 409 too, whose results hold the conflicts. */
  pushRecords(request: PushRequest): Promise<PushResponse>;
  pullRecords(query: PullQuery): Promise<PullResponse>;
}
