import type { ComponentType, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export interface GradientProps {
  /** From left to right. */
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
}

export interface PdfViewerProps {
  content: Uint8Array;
  onError: () => void;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
  /** Called if camera access is denied or there is no camera. */
  onUnavailable: () => void;
}

/** Views with native code. An entry point passes them to `App`. */
export interface PlatformComponents {
  Gradient: ComponentType<GradientProps>;
  /** Fills its parent and makes no network request. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Fills its parent and asks for camera access. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Returns the view as a PNG. */
  captureView: (viewRef: RefObject<View | null>) => Promise<Uint8Array>;
}
