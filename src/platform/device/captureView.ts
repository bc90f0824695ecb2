import { fromBase64 } from '@exodus/bytes/base64.js';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Captures to base64, so that no plaintext image is written to disk. */
export async function captureView(viewRef: RefObject<View | null>): Promise<Uint8Array> {
  return fromBase64(await captureRef(viewRef, { format: 'png', result: 'base64' }));
}
