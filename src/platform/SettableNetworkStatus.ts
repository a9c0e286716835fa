import type { NetworkStatus } from './PlatformServices';

export class SettableNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline = (): boolean => this.isConnected;

  subscribe = (listener: (isOnline: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.listeners.forEach(listener => listener(isOnline));
    }
  }
}
