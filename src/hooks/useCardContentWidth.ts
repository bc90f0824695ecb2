import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN } from '../constants/layout';

/** A card's padding and border. */
const CARD_INSET = 17;

/** Returns the width inside a full-width card, for charts that need a number. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_INSET);
}
