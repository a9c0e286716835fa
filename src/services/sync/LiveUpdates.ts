import type { TokenManager } from '../api/TokenManager';
import { calculateRetryDelayMs } from '../backoff';
import { Emitter } from '../Emitter';
import { Timer } from '../Timer';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** A WebSocket on which the server announces changes, and one change after each connection. */
export class LiveUpdates {
  private readonly changeEmitter = new Emitter();
  private readonly reconnectTimer = new Timer(() => this.connect());
  private socket: WebSocket | null = null;
  private connectionId = 0;
  private failureCount = 0;

  readonly subscribe = this.changeEmitter.subscribe;

  constructor(
    private readonly apiUrl: string,
    private readonly tokenManager: TokenManager,
  ) {}

  /** Replaces any open socket, which the system may have cut while the app was suspended. */
  async connect(): Promise<void> {
    this.disconnect();
    const { connectionId } = this;
    // The next sync makes the same refresh request and reports its failure.
    const accessToken = await this.tokenManager
      .getAccessToken()
      .catch(() => null);
    if (connectionId !== this.connectionId) {
      return;
    }
    if (accessToken) {
      this.socket = this.openSocket(accessToken);
    } else {
      this.scheduleReconnect();
    }
  }

  disconnect(): void {
    this.connectionId += 1;
    this.reconnectTimer.cancel();
    if (this.socket) {
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private openSocket(accessToken: string): WebSocket {
    const socket = new WebSocket(
      `${this.apiUrl.replace(/^http/, 'ws')}/sync/live`,
    );
    // The token is a message, because servers log query strings.
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = () => {
      this.failureCount = 0;
      this.changeEmitter.emit();
    };
    socket.onclose = event => {
      if (event.code === TOKEN_REFUSED_CLOSE_CODE) {
        this.tokenManager.invalidateAccessToken(accessToken);
      }
      this.scheduleReconnect();
    };
    return socket;
  }

  private scheduleReconnect(): void {
    this.failureCount += 1;
    this.reconnectTimer.schedule(calculateRetryDelayMs(this.failureCount));
  }
}
