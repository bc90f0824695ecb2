import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); margin: 0; padding: 6px; background: #777; }
  figure { margin: 6px; color: #fff; font: 13px/20px sans-serif; }`;

function formatFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure><figcaption>${path.basename(imagePath, '.png')}</figcaption><img srcset="${source} 2x"></figure>`;
}

/** Arranges the images on as many sheets as needed and returns the sheets' paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 2100, height: 1800 } });
  const sheetPaths: string[] = [];
  for (let offset = 0; offset < imagePaths.length; offset += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(offset, offset + IMAGES_PER_SHEET).map(formatFigure);
    const sheetPath = path.join(outputDirectory, `_sheet-${sheetPaths.length + 1}.png`);
    await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
