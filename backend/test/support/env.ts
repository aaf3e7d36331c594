import { ADMIN_EMAIL } from './cast';

/** Production's settings for a test's own services. Its clock stands still, so limits are raised. */
export const productionEnv = ({ dataDirectory, postgres, smtp }) => ({
  PORT: '0',
  DATA_DIR: dataDirectory,
  DATABASE_URL: postgres?.url ?? 'postgres://unused',
  PUBLIC_URL: 'https://nightlife.example',
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Nightlife <hello@nightlife.example>',
  ADMIN_EMAILS: ADMIN_EMAIL,
  RATE_LIMIT_SCALE: '1000',
});
