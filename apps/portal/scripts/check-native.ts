// Proves what can be proved of the phone apps without Xcode or the Android SDK.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { brand } from '../src/config/brand';
import { brandSettings } from './brand/settings';
import { androidProblems } from './native/android';
import { autolinkingProblems, linkedPackages } from './native/autolinking';
import { bundleProblems } from './native/bundle';
import { iosProblems } from './native/ios';
import { read, ROOT } from './native/project';

function brandFileProblems(): string[] {
  return Object.entries(brandSettings(brand))
    .filter(([file, text]) => text !== (existsSync(path.join(ROOT, file)) ? read(file) : null))
    .map(([file]) => `${file} is out of date: run npm run brand`);
}

function report(check: string, problems: string[]): void {
  console.log(`${problems.length ? 'FAIL' : 'ok  '} ${check}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length) process.exitCode = 1;
}

async function main(): Promise<void> {
  const android = linkedPackages('android');
  report('Brand files', brandFileProblems());
  report('Android autolinking', autolinkingProblems('android', android));
  report('iOS autolinking', autolinkingProblems('ios', linkedPackages('ios')));
  report('Android manifest', androidProblems(android));
  report('iOS Info.plist', await iosProblems());
  report('Android release bundle under Hermes', bundleProblems('android'));
  report('iOS release bundle under Hermes', bundleProblems('ios'));
}

void main();
