import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfViewerProps } from '../../types/platformComponents';
import { buildPdfViewerPage } from './pdfViewerPage';

const PAGE_URL = 'about:blank';
const FAILURE_SCRIPT = "window.ReactNativeWebView.postMessage('failed')";

/** WebView opens URLs outside this list in the browser instead of asking whether to load them. */
const ALL_ORIGINS = ['*'];

export function PdfViewer({ content, onError }: PdfViewerProps): ReactElement {
  const source = useMemo(
    () => ({ html: buildPdfViewerPage(content, FAILURE_SCRIPT), baseUrl: PAGE_URL }),
    [content],
  );
  return (
    <WebView
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === PAGE_URL}
      onMessage={onError}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      incognito
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
