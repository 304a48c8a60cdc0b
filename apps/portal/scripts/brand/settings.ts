import escapeHtml from 'escape-html';
import type { Brand } from '../../src/config/brand';

/** The paths that open in the app. The Android manifest lists the same ones. */
export const LINKED_PATHS = ['/home', '/payments/', '/invoices/'];

const NOTE = 'Written by `npm run brand` from src/config/brand.ts.';

/** Inside double quotes, Android takes apostrophes and a leading @ or ? as text. */
function androidString(text: string): string {
  return `"${escapeHtml(text.replace(/["\\]/g, '\\$&'))}"`;
}

function json(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

function androidLinks({ appId, androidCertificateSha256 }: Brand): string | null {
  if (!androidCertificateSha256) return null;
  const target = {
    namespace: 'android_app',
    package_name: appId,
    sha256_cert_fingerprints: [androidCertificateSha256],
  };
  return json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
}

function appleLinks({ appId, appleTeamId }: Brand): string | null {
  if (!appleTeamId) return null;
  const components = LINKED_PATHS.map(prefix => ({ '/': `${prefix}*` }));
  return json({ applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } });
}

/** The text files that carry the brand, by path in the app's folder. Null means no such file. */
export function brandSettings(brand: Brand): Record<string, string | null> {
  const host = new URL(brand.serverUrl).hostname;
  return {
    'android/brand.properties': `# ${NOTE}\nappId=${brand.appId}\nhost=${host}\n`,
    'android/app/src/main/res/values/brand.xml': `<!-- ${NOTE} -->
<resources>
  <string name="app_name" formatted="false">${androidString(brand.name)}</string>
  <color name="brand">${brand.colour}</color>
</resources>
`,
    'ios/Brand.xcconfig': `// ${NOTE}
BRAND_NAME = ${brand.name}
BRAND_APP_ID = ${brand.appId}
BRAND_HOST = ${host}
`,
    'web/public/.well-known/assetlinks.json': androidLinks(brand),
    'web/public/.well-known/apple-app-site-association': appleLinks(brand),
  };
}
