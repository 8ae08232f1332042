// Checks what can be checked of android/ and ios/ without a platform SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

const CODEGEN_DIRECTORY = 'build/codegen';
/** Ships an `android` directory that holds no native module. */
const IOS_ONLY_PACKAGE = '@react-native-community/push-notification-ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { ios: unknown; android: unknown } } | undefined>;
}

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function runNode(...args: string[]): string {
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}

function findMissingText(path: string, expectedTexts: string[]): string[] {
  const content = readText(path);
  return expectedTexts.filter((text) => !content.includes(text)).map((text) => `${path} lacks ${text}`);
}

function findMatches(path: string, pattern: RegExp): string[] {
  const matches = readText(path).match(pattern);
  if (matches === null) {
    throw new Error(`${path} has no match for ${pattern}`);
  }
  return matches;
}

function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runNode('node_modules/react-native/cli.js', 'config'));
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const problems: string[] = [];
  for (const name of packageNames.filter((packageName) => packageName !== 'react-native')) {
    const directory = `node_modules/${name}`;
    const platforms = config.dependencies[name]?.platforms;
    if (readdirSync(directory).some((file) => file.endsWith('.podspec')) && !platforms?.ios) {
      problems.push(`${name} has a podspec but is not autolinked on iOS`);
    }
    if (name !== IOS_ONLY_PACKAGE && existsSync(`${directory}/android/build.gradle`) && !platforms?.android) {
      problems.push(`${name} has a Gradle module but is not autolinked on Android`);
    }
  }
  return problems;
}

/** Generates every library's bindings, and compares the StoreKit module with its generated protocol. */
function checkCodegen(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  const options = [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
    '--forceOutputPath',
  ];
  runNode('node_modules/react-native/scripts/generate-codegen-artifacts.js', ...options);

  const generatedDirectory = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;
  const methods = findMatches(
    `${generatedDirectory}/EzwaSpecs/EzwaSpecs.h`,
    /^- \(void\)(?!emit|setEventEmitter)\w+/gm,
  );
  return [
    ...findMissingText('ios/EzwaStoreKit/EzwaStoreKitModule.mm', methods),
    ...findMissingText(`${generatedDirectory}/RCTModuleProviders.mm`, ['EzwaStoreKitModule']),
  ];
}

/** Gradle copies the whole font directory, but Xcode needs each font listed twice. */
function checkFonts(): string[] {
  const fonts = readdirSync('assets/fonts').filter((file) => file.endsWith('.ttf'));
  return [
    ...findMissingText('ios/Ezwa/Info.plist', fonts),
    ...findMissingText(
      'ios/Ezwa.xcodeproj/project.pbxproj',
      fonts.map((font) => `${font} in Resources`),
    ),
  ];
}

function checkPermissionTexts(): string[] {
  const keys = findMatches('ios/Ezwa/Info.plist', /NS\w+UsageDescription/g);
  return ['ar', 'en'].flatMap((language) =>
    findMissingText(`ios/Ezwa/${language}.lproj/InfoPlist.strings`, keys),
  );
}

const problems = [checkAutolinking, checkCodegen, checkFonts, checkPermissionTexts].flatMap((check) =>
  check(),
);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
