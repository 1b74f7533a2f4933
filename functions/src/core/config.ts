export interface ServerConfig {
  /** Where the `web` function answers, without a trailing slash. */
  publicUrl: string;
  /** The key of every HMAC that the server computes. */
  signingSecret: string;
  operatorName: string;
  operatorAddress: string;
  operatorEmail: string;
  appleTeamId: string;
  androidCertificateSha256: string;
  /** The number of proxies in front of the functions that append to X-Forwarded-For. */
  trustedProxyCount: number;
}

export function readSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`Missing setting ${name}. See .env.example.`);
  }
  return value;
}

export function readServerConfig(): ServerConfig {
  return {
    publicUrl: readSetting('PUBLIC_URL').replace(/\/$/, ''),
    signingSecret: readSetting('SIGNING_SECRET'),
    operatorName: readSetting('OPERATOR_NAME'),
    operatorAddress: readSetting('OPERATOR_ADDRESS'),
    operatorEmail: readSetting('OPERATOR_EMAIL'),
    appleTeamId: readSetting('APPLE_TEAM_ID'),
    androidCertificateSha256: readSetting('ANDROID_CERTIFICATE_SHA256'),
    trustedProxyCount: Number(readSetting('TRUSTED_PROXY_COUNT')),
  };
}
