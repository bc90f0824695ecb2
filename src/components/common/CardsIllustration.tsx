import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLOURS } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import { Icon } from '../icons/Icon';

/** Three fanned bank cards. */
export function CardsIllustration(): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.middleCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <Icon name="landmark" size={26} colour="heroText" />
        <View style={[styles.line, styles.longLine]} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 200, height: 160 },
  card: { position: 'absolute', width: 176, height: 108, borderRadius: RADIUS.card },
  backCard: {
    top: 16,
    left: 10,
    backgroundColor: LIGHT_COLOURS.accent,
    transform: [{ rotate: '-12deg' }],
  },
  middleCard: {
    top: 26,
    left: 12,
    backgroundColor: LIGHT_COLOURS.heroHighlight,
    transform: [{ rotate: '-4deg' }],
  },
  frontCard: {
    top: 44,
    left: 14,
    padding: 16,
    backgroundColor: LIGHT_COLOURS.primary,
    transform: [{ rotate: '5deg' }],
  },
  line: { height: 8, borderRadius: RADIUS.pill, backgroundColor: LIGHT_COLOURS.heroText },
  longLine: { width: 90, marginTop: 20, opacity: 0.6 },
  shortLine: { width: 54, marginTop: 8, opacity: 0.25 },
});
