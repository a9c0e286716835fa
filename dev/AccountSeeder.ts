import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import axios, { type AxiosInstance } from 'axios';
import sharp from 'sharp';
import type { components } from '../src/domain/generated/api';
import type { RecordDataByType, RecordType } from '../src/domain/records';

type Schemas = components['schemas'];

export interface Credentials {
  email: string;
  password: string;
}

export type SeedRecord = {
  [Type in RecordType]: {
    type: Type;
    id?: string;
    updatedAt?: string;
    deleted?: boolean;
    data: RecordDataByType[Type];
  };
}[RecordType];

const PUSH_BATCH_SIZE = 200;

/** Reads and writes one account's data through the API, as another device would. */
export class AccountSeeder {
  readonly userId: string;
  private readonly client: AxiosInstance;

  private constructor(
    apiUrl: string,
    readonly credentials: Credentials,
    readonly session: Schemas['Session'],
  ) {
    this.userId = session.user.id;
    this.client = axios.create({
      baseURL: apiUrl,
      headers: { Authorization: `Bearer ${session.accessToken}` },
      proxy: false,
    });
  }

  static async signUp(
    apiUrl: string,
    credentials: Credentials,
  ): Promise<AccountSeeder> {
    const response = await axios.post(`${apiUrl}/auth/signup`, credentials, {
      proxy: false,
    });
    return new AccountSeeder(apiUrl, credentials, response.data);
  }

  /** Uploads a JPEG, PNG or WebP image, given as a path or as bytes, and returns its media key. */
  async uploadImage(image: string | Buffer): Promise<string> {
    const bytes = typeof image === 'string' ? await readFile(image) : image;
    const { format } = await sharp(bytes).metadata();
    const digest = createHash('sha256').update(bytes).digest('hex');
    const key = `${digest}.${format === 'jpeg' ? 'jpg' : format}`;
    await this.client.put(`/media/${key}`, bytes, {
      headers: { 'Content-Type': `image/${format}` },
    });
    return key;
  }

  /** Saves one record and returns its id. */
  async saveRecord<Type extends RecordType>(
    type: Type,
    data: RecordDataByType[Type],
    id: string = randomUUID(),
  ): Promise<string> {
    await this.saveRecords([{ type, id, data } as SeedRecord]);
    return id;
  }

  async saveRecords(records: SeedRecord[]): Promise<void> {
    const storedRecords = await this.pullRecords();
    const versions = new Map(
      storedRecords.map(({ type, id, version }) => [`${type}:${id}`, version]),
    );
    const syncRecords = records.map(
      ({ type, id, updatedAt, deleted, data }) => ({
        type,
        id: id ?? randomUUID(),
        changeId: randomUUID(),
        version: versions.get(`${type}:${id}`) ?? 0,
        updatedAt: updatedAt ?? new Date().toISOString(),
        deleted: deleted ?? false,
        data,
      }),
    );
    for (let start = 0; start < records.length; start += PUSH_BATCH_SIZE) {
      await this.pushBatch(syncRecords.slice(start, start + PUSH_BATCH_SIZE));
    }
  }

  /** Returns the server's live records of one type. */
  async fetchRecords<Type extends RecordType>(
    type: Type,
  ): Promise<{ id: string; data: RecordDataByType[Type] }[]> {
    const records = await this.pullRecords();
    return records
      .filter(record => record.type === type && !record.deleted)
      .map(({ id, data }) => ({ id, data: data as RecordDataByType[Type] }));
  }

  private async pushBatch(records: object[]): Promise<void> {
    const response = await this.client.post<Schemas['PushResponse']>(
      '/sync/push',
      {
        ownerId: this.userId,
        knownVersion: 0,
        records,
      },
    );
    const failedResult = response.data.results.find(
      result => result.status !== 'accepted',
    );
    if (failedResult) {
      throw new Error(
        `Expected status "accepted", received ${JSON.stringify(failedResult)}`,
      );
    }
  }

  private async pullRecords(
    since?: string,
  ): Promise<Schemas['PullResponse']['records']> {
    const { data: page } = await this.client.get<Schemas['PullResponse']>(
      '/sync',
      {
        params: { ownerId: this.userId, knownVersion: 0, since },
      },
    );
    return page.hasMore
      ? [...page.records, ...(await this.pullRecords(page.cursor))]
      : page.records;
  }
}
