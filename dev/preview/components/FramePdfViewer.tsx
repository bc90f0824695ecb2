import { useEffect, useMemo, type ReactElement } from 'react';
import { buildPdfViewerPage } from '../../../src/platform/device/pdfViewerPage';
import type { PdfViewerProps } from '../../../src/types/platformComponents';

const FAILURE_MESSAGE = 'pdfRenderingFailed';
const FRAME_STYLE = { flex: 1, border: 0 };

/** Shows the page of the phone's WebView in an iframe. */
export function FramePdfViewer({ content, onError }: PdfViewerProps): ReactElement {
  const page = useMemo(
    () => buildPdfViewerPage(content, `parent.postMessage('${FAILURE_MESSAGE}', '*')`),
    [content],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.data === FAILURE_MESSAGE) {
        onError();
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onError]);

  return <iframe title="PDF" srcDoc={page} style={FRAME_STYLE} />;
}
