import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LINKED_PATHS } from '../brand/settings';
import { packageFolder } from './autolinking';
import { broken, read, ROOT } from './project';

const USED = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];

interface Permission {
  name: string;
  /** `remove` drops a library's permission from the merged manifest. */
  node?: string;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'intent-filter', 'data', 'exclude'].includes(name),
});

function permissionsIn(xml: string): Permission[] {
  const permissions: Permission[] = parser.parse(xml).manifest['uses-permission'] ?? [];
  return permissions.map(each => ({ ...each, name: each.name.replace('android.permission.', '') }));
}

/** A library's own manifest, and those of the archives that it ships, as Notifee does. */
function libraryManifests(name: string): string[] {
  const folder = path.join(packageFolder(name), 'android');
  const own = path.join(folder, 'src/main/AndroidManifest.xml');
  const archives = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => file.startsWith('libs') && file.endsWith('.aar'))
    .flatMap(file => {
      const filter = (entry: { name: string }) => entry.name === 'AndroidManifest.xml';
      return Object.values(unzipSync(readFileSync(path.join(folder, file)), { filter }));
    });
  return [...(existsSync(own) ? [read(own)] : []), ...archives.map(xml => strFromU8(xml))];
}

function permissionProblems(manifest: string, linked: string[]): string[] {
  const own = permissionsIn(manifest);
  const removed = own.filter(each => each.node === 'remove').map(each => each.name);
  const merged = [...own, ...linked.flatMap(libraryManifests).flatMap(permissionsIn)]
    .map(each => each.name)
    .filter(name => !removed.includes(name));
  return [
    ...USED.filter(name => !merged.includes(name)).map(name => `${name} is missing`),
    ...merged.filter(name => !USED.includes(name)).map(name => `${name} is asked for and unused`),
  ];
}

export function androidProblems(linked: string[]): string[] {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
  const { application } = parser.parse(manifest).manifest;
  const filters: { data?: Record<string, string>[] }[] = application.activity['intent-filter'];
  const links = filters.flatMap(filter => filter.data ?? []);
  const backup = parser.parse(read(`${main}/res/xml/data_extraction_rules.xml`));
  const gradle = read('android/app/build.gradle');
  return [
    ...permissionProblems(manifest, linked),
    ...broken({
      'cleartext traffic must be off': application.usesCleartextTraffic === 'false',
      'backups must be off': application.allowBackup === 'false',
      'the token must stay out of device transfers':
        application.dataExtractionRules === '@xml/data_extraction_rules' &&
        backup['data-extraction-rules']['device-transfer'].exclude.some(
          (rule: { domain: string }) => rule.domain === 'database',
        ),
      'links must open the same paths as on iOS':
        links.flatMap(link => link.pathPrefix ?? []).join() === LINKED_PATHS.join(),
      'notices need the icon ic_notification': existsSync(
        path.join(ROOT, main, 'res/drawable-xxxhdpi/ic_notification.png'),
      ),
      'a release must not be signed with the debug key': !gradle.includes('signingConfigs.debug'),
    }),
  ];
}
