import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../../dev/browser/chromium';
import { startPreviewProcess } from '../../dev/browser/previewProcess';
import { resolveProjectPath } from '../../dev/server/projectPaths';
import { captureScene, type CaptureSession, type FeatureScene, type Variant } from './captureScene';
import { parseCommandLine } from './commandLine';
import { writeContactSheets } from './contactSheets';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const MAX_ERROR_LENGTH = 800;

function loadScenes(filters: string[]): FeatureScene[] {
  const allScenes = readdirSync(SCENE_DIRECTORY).flatMap(fileName => {
    const { scenes }: { scenes: Scene[] } = require(path.join(SCENE_DIRECTORY, fileName));
    return scenes.map(scene => ({ ...scene, feature: path.parse(fileName).name }));
  });
  const selectedScenes = allScenes.filter(
    ({ feature, name }) =>
      filters.length === 0 || filters.some(filter => `${feature}/${name}`.startsWith(filter)),
  );
  if (selectedScenes.length === 0) {
    throw new Error(`No scene matches ${filters.join(', ')}`);
  }
  return selectedScenes;
}

async function captureScenes(
  session: CaptureSession,
  scenes: FeatureScene[],
  variants: Variant[],
): Promise<void> {
  const imagePaths: string[] = [];
  for (const variant of variants) {
    for (const scene of scenes) {
      console.log(`${scene.feature}/${scene.name} (${Object.values(variant).join(', ')})`);
      const result = await captureScene(session, scene, variant);
      imagePaths.push(...result.imagePaths);
      for (const error of new Set(result.errors)) {
        console.error(`  ERROR ${error.slice(0, MAX_ERROR_LENGTH)}`);
        process.exitCode = 1;
      }
    }
  }
  const sheetPaths = await writeContactSheets(session.browser, imagePaths, session.outputDirectory);
  console.log([`Captured ${imagePaths.length} screens. Contact sheets:`, ...sheetPaths].join('\n'));
}

async function runScreenshots(): Promise<void> {
  const { sceneFilters, variants, runningUrl } = parseCommandLine();
  const scenes = loadScenes(sceneFilters);
  const outputDirectory = resolveProjectPath('screenshots');
  rmSync(outputDirectory, { recursive: true, force: true });

  const preview = await startPreviewProcess(runningUrl);
  try {
    const browser = await launchChromium();
    const session = { browser, previewUrl: preview.url, outputDirectory };
    await captureScenes(session, scenes, variants).finally(() => browser.close());
  } finally {
    await preview.stop();
  }
}

runScreenshots();
