import { readFileSync } from 'node:fs';
import { launchChromium } from '../dev/browser/chromium';
import { resolveProjectPath } from '../dev/server/projectPaths';

interface Icon {
  outputPath: string;
  pixelSize: number;
  style: string;
}

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_PIXEL_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_DIRECTORY = 'ios/Kontor/Images.xcassets';

/** Fills the logo's rounded corners. */
const SQUARE_STYLE = 'background: #14665d;';
const ROUND_STYLE = `${SQUARE_STYLE} border-radius: 50%;`;

const ICONS: Icon[] = [
  ...Object.entries(ANDROID_PIXEL_SIZES).flatMap(([density, pixelSize]) => {
    const directory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
    return [
      { outputPath: `${directory}/ic_launcher.png`, pixelSize, style: '' },
      { outputPath: `${directory}/ic_launcher_round.png`, pixelSize, style: ROUND_STYLE },
    ];
  }),
  // Xcode derives the other sizes from this one.
  {
    outputPath: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
    style: SQUARE_STYLE,
  },
  { outputPath: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo.png`, pixelSize: 288, style: '' },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync(resolveProjectPath('assets/logo.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { outputPath, pixelSize, style } of ICONS) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; width: 100%; height: 100%; ${style} }</style>${logo}`,
    );
    // The App Store rejects an icon that has an alpha channel.
    await page.screenshot({
      path: resolveProjectPath(outputPath),
      omitBackground: style !== SQUARE_STYLE,
    });
  }
  await browser.close();
}

generateIcons();
