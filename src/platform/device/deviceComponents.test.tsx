import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { request } from 'react-native-permissions';
import { deviceComponents } from './deviceComponents';

jest.mock('pdfjs-dist/legacy/build/pdf.min.mjs', () => 'librarySource');
jest.mock('pdfjs-dist/legacy/build/pdf.worker.min.mjs', () => 'workerSource');
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'AQID' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { captureView, Gradient, PdfViewer, QrScanner } = deviceComponents;

describe('Gradient', () => {
  it('runs from left to right', () => {
    render(<Gradient colors={['#000', '#fff']} />);

    expect(screen.root.props).toMatchObject({ start: { x: 0, y: 0 }, end: { x: 1, y: 0 } });
  });
});

describe('PdfViewer', () => {
  const onError = jest.fn();

  beforeEach(() => {
    render(<PdfViewer content={Uint8Array.of(1, 2, 3)} onError={onError} />);
  });

  it('embeds the document in the page', () => {
    expect(screen.root.props.source.html).toContain("renderDocument('AQID')");
  });

  it('blocks navigation', () => {
    expect(screen.root.props.onShouldStartLoadWithRequest({ url: 'https://bank.example/' })).toBe(
      false,
    );
  });

  it('reports a rendering failure', () => {
    fireEvent(screen.root, 'message');

    expect(onError).toHaveBeenCalled();
  });
});

describe('QrScanner', () => {
  it('reports the text of a code', async () => {
    const onScan = jest.fn();
    render(<QrScanner onScan={onScan} onUnavailable={jest.fn()} />);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());

    fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'BCD' } });

    expect(onScan).toHaveBeenCalledWith('BCD');
  });

  it('reports denied camera access', async () => {
    const onUnavailable = jest.fn();
    request.mockResolvedValueOnce('blocked');

    render(<QrScanner onScan={jest.fn()} onUnavailable={onUnavailable} />);

    await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
  });
});

describe('captureView', () => {
  it('returns the bytes of the image', async () => {
    expect(await captureView({ current: null })).toEqual(Uint8Array.of(1, 2, 3));
  });
});
