import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { read, runExpo, type Phone } from './project';

export function packageFolder(name: string): string {
  const folders = (require.resolve.paths(name) ?? []).map(parent => path.join(parent, name));
  const folder = folders.find(existsSync);
  if (!folder) throw new Error(`${name} is not installed.`);
  return folder;
}

function hasNativeCode(name: string, phone: Phone): boolean {
  const entries = readdirSync(packageFolder(name));
  return (
    entries.includes(phone) || (phone === 'ios' && entries.some(file => file.endsWith('.podspec')))
  );
}

/** The packages that Gradle or CocoaPods will link, asked of the tool that they ask. */
export function linkedPackages(phone: Phone): string[] {
  const ask = (command: string) =>
    JSON.parse(runExpo('autolinking', [command, '--json', '--platform', phone]));
  const libraries: Record<string, { platforms: Partial<Record<Phone, unknown>> }> =
    ask('react-native-config').dependencies;
  const expoModules: { packageName: string }[] = ask('resolve').modules;
  return [
    ...Object.keys(libraries).filter(name => libraries[name]?.platforms[phone]),
    ...expoModules.map(module => module.packageName),
  ];
}

export function autolinkingProblems(phone: Phone, linked: string[]): string[] {
  return Object.keys(JSON.parse(read('package.json')).dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name, phone) && !linked.includes(name))
    .map(name => `${name} has native code and is not linked`);
}
