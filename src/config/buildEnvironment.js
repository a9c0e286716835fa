// Babel replaces each variable with its value when Metro bundles this file (see babel.config.js).
export const buildEnvironment = {
  apiUrl: process.env.PELMET_API_URL,
  developmentApiPort: process.env.API_PORT,
  sentryDsn: process.env.PELMET_SENTRY_DSN,
};
