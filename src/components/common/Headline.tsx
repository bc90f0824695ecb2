import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Centres the tile, amount and captions at the top of a detail screen. */
export function Headline({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.headline}>{children}</View>;
}

const styles = StyleSheet.create({ headline: { alignItems: 'center', gap: 6 } });
