import type { ServerSettings } from '@glowstep/server/config/settings';

/** The environment variables with which `npm start` runs on `settings`. Its limits are always the defaults. */
export function createProductionEnvironment(
  settings: ServerSettings,
  smtpUrl: string,
  webDirectory: string,
): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: settings.databaseUrl,
    MEDIA_DIRECTORY: settings.mediaDirectory,
    HOST: settings.host,
    PORT: String(settings.port),
    PUBLIC_URL: settings.publicUrl,
    SERVER_SECRET: settings.secret,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Glowstep <hello@glowstep.test>',
    WEB_DIRECTORY: webDirectory,
  };
}
