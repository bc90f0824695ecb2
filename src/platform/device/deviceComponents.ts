import type { PlatformComponents } from '../../types/platformComponents';
import { captureView } from './captureView';
import { Gradient } from './Gradient';
import { PdfViewer } from './PdfViewer';
import { QrScanner } from './QrScanner';

export const deviceComponents: PlatformComponents = { Gradient, PdfViewer, QrScanner, captureView };
