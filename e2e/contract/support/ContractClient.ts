import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { WebSocket } from 'ws';
import type { Schemas, SyncRecord } from '../../../dev/stand-in-server/types';

export const PASSWORD = 'test-password';

/** A signed-in device whose requests resolve with any status. */
export class ContractClient {
  private constructor(
    readonly http: AxiosInstance,
    readonly session: Schemas['Session'],
  ) {}

  static async signUp(baseURL: string): Promise<ContractClient> {
    const http = axios.create({ baseURL, proxy: false, validateStatus: null });
    const email = `${randomUUID()}@example.com`;
    const { data: session } = await http.post('/auth/signup', {
      email,
      password: PASSWORD,
    });
    http.defaults.headers.Authorization = `Bearer ${session.accessToken}`;
    return new ContractClient(http, session);
  }

  signIn(
    password = PASSWORD,
    email = this.session.user.email,
  ): Promise<AxiosResponse> {
    return this.http.post('/auth/signin', { email, password });
  }

  refreshSession(
    refreshToken = this.session.refreshToken,
  ): Promise<AxiosResponse> {
    return this.http.post('/auth/refresh', { refreshToken });
  }

  deleteAccount(password = PASSWORD): Promise<AxiosResponse> {
    return this.http.delete('/account', { data: { password } });
  }

  postPush(records: object[], overrides = {}): Promise<AxiosResponse> {
    return this.http.post('/sync/push', {
      ...this.getPreconditions(),
      records,
      ...overrides,
    });
  }

  /** Returns the record as the server stored it. */
  async pushRecord(record: SyncRecord): Promise<SyncRecord> {
    const response = await this.postPush([record]);
    const { version, updatedAt } = response.data.results[0];
    return { ...record, version, updatedAt };
  }

  getPull(overrides = {}): Promise<AxiosResponse<Schemas['PullResponse']>> {
    return this.http.get('/sync', {
      params: { ...this.getPreconditions(), ...overrides },
    });
  }

  putMedia(key: string, content: Buffer): Promise<AxiosResponse> {
    return this.http.put(`/media/${key}`, content, {
      headers: { 'Content-Type': 'image/png' },
    });
  }

  getBytes(path: string): Promise<AxiosResponse<Buffer>> {
    return this.http.get(path, { responseType: 'arraybuffer' });
  }

  async connectLive(
    accessToken = this.session.accessToken,
  ): Promise<WebSocket> {
    const socket = new WebSocket(`${this.http.defaults.baseURL}/sync/live`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ accessToken }));
    return socket;
  }

  private getPreconditions() {
    return { ownerId: this.session.user.id, knownVersion: 0 };
  }
}
