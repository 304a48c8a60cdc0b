import { readdirSync } from 'node:fs';
import path from 'node:path';
import { packageFolder } from './autolinking';
import { broken, read, ROOT } from './project';

/** vision-camera throws without the first, and the App Store wants the second for image-picker. */
const USAGE_TEXTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const TASK_CONSTANTS = 'ios/BackgroundTaskConstants.swift';

export async function iosProblems(): Promise<string[]> {
  const { parse } = await import('plist');
  const info = parse(read('ios/Portal/Info.plist')) as Record<string, unknown>;
  const spanish = read('ios/Portal/es.lproj/InfoPlist.strings');
  const project = read('ios/Portal.xcodeproj/project.pbxproj');
  const fonts = readdirSync(path.join(ROOT, 'src/assets/fonts')).filter(f => f.endsWith('.ttf'));
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]);
  return broken({
    [`the permission texts must be exactly ${USAGE_TEXTS.join(' and ')}`]:
      usageKeys.sort().join() === USAGE_TEXTS.join(),
    'each permission text must have a Spanish version': USAGE_TEXTS.every(key =>
      spanish.includes(key),
    ),
    'cleartext traffic must be off': Object.values(info.NSAppTransportSecurity ?? {}).every(
      allowed => allowed === false,
    ),
    'the token must stay out of backups': info.RCTAsyncStorageExcludeFromBackup !== false,
    'each font must be listed in UIAppFonts': [...fonts, 'Feather.ttf'].every(font =>
      (info.UIAppFonts as string[]).includes(font),
    ),
    'each font must be copied into the app': fonts.every(font =>
      project.includes(`${font} in Resources */,`),
    ),
    "the inbox poll needs the processing mode and the library's task identifier":
      String(info.UIBackgroundModes) === 'processing' &&
      read(path.join(packageFolder('expo-background-task'), TASK_CONSTANTS)).includes(
        `"${info.BGTaskSchedulerPermittedIdentifiers}"`,
      ),
    'the app must use the scene life cycle': info.UIApplicationSceneManifest,
    "React Native's StatusBar must control the status bar":
      info.UIViewControllerBasedStatusBarAppearance === false,
    "links must be tied to the brand's host": read('ios/Portal/Portal.entitlements').includes(
      'applinks:$(BRAND_HOST)',
    ),
  });
}
