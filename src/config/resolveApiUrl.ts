const DEFAULT_DEVELOPMENT_API_PORT = '8000';
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

interface ApiUrlSources {
  apiUrl?: string;
  developmentApiPort?: string;
  /** Where the JavaScript bundle was loaded from; in a debug build, Metro on the development machine. */
  scriptUrl: string;
}

export function resolveApiUrl({
  apiUrl,
  developmentApiPort = DEFAULT_DEVELOPMENT_API_PORT,
  scriptUrl,
}: ApiUrlSources): string {
  if (apiUrl) {
    return apiUrl.replace(/\/+$/, '');
  }
  const developmentHost = scriptUrl.match(HTTP_HOST_PATTERN)?.[1];
  if (!developmentHost) {
    throw new Error(
      `PELMET_API_URL must be set when scriptUrl is not served by Metro, received ${scriptUrl}`,
    );
  }
  return `http://${developmentHost}:${developmentApiPort}`;
}
