// Renders the launcher, notification and launch-screen images of both platforms from assets/art/logo.svg.
// Needs rsvg-convert and ImageMagick. Run: npx tsx scripts/assets/appIcons.mts
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Ezwa/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 120;

const logo = readFileSync('assets/art/logo.svg', 'utf8');
const emblem = logo.replace(/<rect width="1024"[^>]*>/, '');
const squareLogo = logo.replace(' rx="230"', '');

/** Widens the view box by `margin` on each side. A negative margin crops. */
function addMargin(svg: string, margin: number): string {
  const size = 1024 + 2 * margin;
  return svg.replace('viewBox="0 0 1024 1024"', `viewBox="${-margin} ${-margin} ${size} ${size}"`);
}

function renderPng(svg: string, size: number, path: string, magickOptions: string[] = []): void {
  const png = execFileSync('rsvg-convert', ['--width', `${size}`, '--height', `${size}`], { input: svg });
  mkdirSync(dirname(path), { recursive: true });
  execFileSync('convert', ['png:-', ...magickOptions, '-strip', path], { input: png });
}

// Android tints these icons by their alpha channel: light areas become opaque, and the dark letter a hole.
const SILHOUETTE_OPTIONS =
  '-background black -alpha remove -colorspace Gray -level 35%,60% -background white -alpha shape'.split(' ');
// A launcher's mask is only certain to keep the central 66 dp of an adaptive icon's 108 dp.
const adaptiveEmblem = addMargin(emblem, 290);

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  renderPng(logo, 48 * scale, `${mipmap}/ic_launcher.png`);
  renderPng(adaptiveEmblem, 108 * scale, `${mipmap}/ic_launcher_foreground.png`);
  renderPng(adaptiveEmblem, 108 * scale, `${mipmap}/ic_launcher_monochrome.png`, SILHOUETTE_OPTIONS);
  renderPng(addMargin(emblem, -90), 24 * scale, `${drawable}/ic_notification.png`, SILHOUETTE_OPTIONS);
  renderPng(logo, LAUNCH_LOGO_SIZE * scale, `${drawable}/launch_logo.png`);
}

// The App Store refuses an icon with an alpha channel.
renderPng(squareLogo, 1024, `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`, ['-alpha', 'off']);
for (const scale of [2, 3]) {
  renderPng(logo, LAUNCH_LOGO_SIZE * scale, `${IOS_IMAGES}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`);
}
