import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';
import type { MoneyFormat } from '../../domain/formatting';
import { useFormatters } from '../../hooks/useFormatters';
import type { Money } from '../../types/primitives';
import { AppText, type AppTextProps } from './AppText';

/** The advance of a monospaced character, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;

/** The screen margins and the padding of a card. */
const HORIZONTAL_INSET = 72;

/** The share of the screen that an amount may take beside a row's title. */
const ROW_WIDTH_SHARE = 0.38;

interface Props extends AppTextProps, MoneyFormat {
  money: Money;
  /** The type shrinks to fit this width. */
  maxWidth?: number;
}

/** An amount that is never cut off. With `isSigned`, income is green and has a plus sign. */
export function AmountText({
  money,
  isSigned,
  isRounded,
  isHidden,
  maxWidth,
  variant = 'amount',
  style,
  ...textProps
}: Props): ReactElement {
  const { formatMoney } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const text = formatMoney(money, { isSigned, isRounded, isHidden });
  const widthPerPoint = text.length * CHARACTER_WIDTH_RATIO * Math.min(fontScale, MAX_FONT_SCALE);
  const defaultWidth =
    variant === 'amountLarge' ? width - HORIZONTAL_INSET : width * ROW_WIDTH_SHARE;
  const fittingSize = (maxWidth ?? defaultWidth) / widthPerPoint;
  return (
    <AppText
      variant={variant}
      colour={isSigned && money.amountMinor > 0 ? 'success' : 'text'}
      style={[{ fontSize: Math.min(TYPOGRAPHY[variant].fontSize, fittingSize) }, style]}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
