import { XMLParser } from 'fast-xml-parser';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { applyBrand } from '../scripts/brand/apply';

const provider = {
  name: "Peña's Net & TV",
  appId: 'net.example.pay',
  colour: '#c2185b',
  logo: 'logo.svg',
  serverUrl: 'https://pay.example.net',
  appleTeamId: 'ABCDE12345',
};

let root: string;
const read = (file: string) => readFileSync(path.join(root, file));

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'brand-'));
  const logo = '<svg viewBox="0 0 9 9"><rect width="9" height="9" fill="currentColor"/></svg>';
  writeFileSync(path.join(root, 'logo.svg'), logo);
});
afterEach(() => rmSync(root, { recursive: true }));

it('brands Android, iOS and the web from one value', async () => {
  await applyBrand(root, provider);
  const { resources } = new XMLParser({ htmlEntities: true }).parse(
    read('android/app/src/main/res/values/brand.xml'),
  );
  expect(resources).toEqual({ string: `"Peña's Net & TV"`, color: '#c2185b' });
  expect(String(read('android/brand.properties'))).toContain(
    'net.example.pay\nhost=pay.example.net',
  );
  expect(String(read('ios/Brand.xcconfig'))).toContain("BRAND_NAME = Peña's Net & TV\n");
  expect(String(read('web/public/.well-known/apple-app-site-association'))).toContain(
    'ABCDE12345.net.example.pay',
  );
  const icon = sharp(read('ios/Portal/Images.xcassets/AppIcon.appiconset/icon.png'));
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  const centre = await icon.extract({ left: 512, top: 512, width: 1, height: 1 }).raw().toBuffer();
  expect(`#${centre.toString('hex')}`).toBe(provider.colour);
});

it.each([
  [{ serverUrl: 'http://pay.example.net' }, 'serverUrl must be like https://'],
  [{ serverUrl: 'https://pay.example.net/' }, 'no path or final slash'],
  [{ appId: 'net.my-isp.pay' }, 'appId must be like'],
  [{ colour: 'pink' }, 'colour must be like'],
  [{ name: 'Net $(HOME)' }, 'Xcode reads as code'],
  [{ logo: 'missing.png' }, "The logo missing.png can't be read"],
])('refuses %j and writes nothing', async (change, message) => {
  await expect(applyBrand(root, { ...provider, ...change })).rejects.toThrow(message);
  expect(readdirSync(root)).toEqual(['logo.svg']);
});
