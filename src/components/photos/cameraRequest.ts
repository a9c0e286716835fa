// Route parameters must be serializable, so the camera screen returns its result through this module.
let resolveRequest: ((path: string | null) => void) | undefined;

/** Resolves the path of the photo that the camera screen accepts, or null when it closes without one. */
export function waitForCameraResult(): Promise<string | null> {
  completeCameraRequest(null);
  return new Promise(resolve => {
    resolveRequest = resolve;
  });
}

export function completeCameraRequest(path: string | null): void {
  resolveRequest?.(path);
  resolveRequest = undefined;
}
