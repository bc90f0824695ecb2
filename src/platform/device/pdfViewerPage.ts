import { toBase64 } from '@exodus/bytes/base64.js';
import librarySource from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

/** Sharp at twice a phone's width. Only pages near the viewport hold a bitmap. */
const PAGE_PIXEL_WIDTH = 1600;

const RENDER_SCRIPT = `
  async function appendPage(page) {
    const scale = ${PAGE_PIXEL_WIDTH} / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const section = document.body.appendChild(document.createElement('section'));
    section.style.aspectRatio = viewport.width / viewport.height;

    new IntersectionObserver(entries => {
      section.replaceChildren();
      if (entries.at(-1).isIntersecting) {
        const canvas = section.appendChild(document.createElement('canvas'));
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        page.render({ canvas, viewport }).promise.catch(reportFailure);
      }
    }, { rootMargin: '100% 0px' }).observe(section);

    const { items } = await page.getTextContent();
    section.setAttribute('role', 'img');
    section.setAttribute('aria-label', items.map(item => item.str).join(' '));
  }

  async function renderDocument(base64) {
    const data = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      await appendPage(await pdf.getPage(pageNumber));
    }
  }`;

/**
 * Returns a self-contained HTML page that displays `content` with PDF.js, because Android's WebView
 * has no PDF support. The page runs `failureScript` if the document cannot be rendered.
 * Loading the worker module first makes PDF.js use it in the page instead of fetching it.
 */
export function buildPdfViewerPage(content: Uint8Array, failureScript: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>
  body { margin: 12px; }
  section { margin-bottom: 12px; background: #fff; box-shadow: 0 1px 4px #0003; }
  canvas { display: block; width: 100%; }
</style>
<body>
<script type="module">${workerSource}</script>
<script type="module">${librarySource}</script>
<script type="module">
  function reportFailure() { ${failureScript} }
  ${RENDER_SCRIPT}
  renderDocument('${toBase64(content)}').catch(reportFailure);
</script>`;
}
