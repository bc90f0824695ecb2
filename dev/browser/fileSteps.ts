import { readFile } from 'node:fs/promises';
import type { AppPage } from './appPage';

export interface BrowserFile {
  name: string;
  content: Uint8Array;
}

/** Presses the button that opens the file picker, and picks `file`. */
export async function chooseFile(
  { page, pressButton }: AppPage,
  buttonName: string | RegExp,
  { name, content }: BrowserFile,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Presses the button that opens the share sheet, and returns the shared file. */
export async function receiveSharedFile(
  { page, pressButton }: AppPage,
  buttonName: string,
): Promise<BrowserFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonName)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
