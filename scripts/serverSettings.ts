/** The settings that a deployment gives the functions as environment variables. Secrets are not among them. */
export const SERVER_SETTINGS = [
  'PUBLIC_URL',
  'OPERATOR_NAME',
  'OPERATOR_ADDRESS',
  'OPERATOR_EMAIL',
  'MAIL_FROM',
  'S3_BUCKET_URL',
  'S3_REGION',
  'TRUSTED_PROXY_COUNT',
  'APPLE_TEAM_ID',
  'ANDROID_CERTIFICATE_SHA256',
];
