import { captureView } from '../../../src/platform/device/captureView';
import type { PlatformComponents } from '../../../src/types/platformComponents';
import { FakeQrScanner } from './FakeQrScanner';
import { FramePdfViewer } from './FramePdfViewer';
import { SvgGradient } from './SvgGradient';

export const previewComponents: PlatformComponents = {
  Gradient: SvgGradient,
  PdfViewer: FramePdfViewer,
  QrScanner: FakeQrScanner,
  captureView,
};
