import type { BrowserFileSystem } from './BrowserFileSystem';
import type { SystemAction } from './systemActions';

// What the stand-ins expose to the preview's frame and to the tests.
declare global {
  interface Window {
    browserFileSystem: BrowserFileSystem;
    systemActions?: SystemAction[];
  }
  interface WindowEventMap {
    systemaction: CustomEvent<SystemAction>;
  }
}
