import type { Config } from '../config.ts';
import type { App } from '../http/create-http-app.ts';

/** Passkeys are bound to this name, so they stop working if the server moves to another. */
export const relyingPartyId = (config: Config) => new URL(config.PUBLIC_URL).hostname;

/** Browsers and iOS name the site. Android names the certificate that signed the app. */
export function passkeyOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  return [config.PUBLIC_URL, ...androidOrigins];
}

/** iOS and Android read these before they let an app use the site's passkeys. */
export function associationRoutes(app: App, config: Config): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = config;

  app.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [] },
  }));

  const androidApp = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    },
  };
  app.get('/.well-known/assetlinks.json', () =>
    ANDROID_CERT_FINGERPRINTS.length > 0 ? [androidApp] : [],
  );
}
