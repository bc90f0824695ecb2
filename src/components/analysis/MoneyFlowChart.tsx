import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../../constants/colours';
import { buildMoneyFlow, type FlowBand } from '../../domain/analysis/moneyFlow';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useFormatters } from '../../hooks/useFormatters';
import { useColours } from '../../hooks/useTheme';
import type { Analysis } from '../../types/analysis';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { AppText } from '../common/AppText';
import { layOutMoneyFlow, NODE_WIDTH } from './layOutMoneyFlow';

const HEIGHT = 350;
const LABEL_HEIGHT = 28;
const LABEL_INSET = NODE_WIDTH + 6;

export function MoneyFlowChart({ analysis }: { analysis: Analysis }): ReactElement | null {
  const { t } = useTranslation('analysis');
  const colours = useColours();
  const width = useCardContentWidth();
  const getAppearance = useCategoryAppearance();
  const { formatMoney } = useFormatters();
  const { sources, targets } = buildMoneyFlow(analysis);
  if (sources.length === 0) {
    return null;
  }

  const describeBand = (band: FlowBand): { title: string; tint: string } =>
    band.kind === 'category'
      ? getAppearance(band.categoryId)
      : {
          title: t(`flow.${band.kind}`),
          tint: band.kind === 'other' ? PALETTE.amber : PALETTE.grey,
        };
  const layout = layOutMoneyFlow(sources, targets, width, HEIGHT);
  const bands = layout.bands.map(item => ({ ...item, ...describeBand(item.band) }));
  return (
    <View>
      <Svg aria-hidden width={width} height={HEIGHT}>
        {bands.map(({ x, y, height, path, tint }, index) => (
          <Fragment key={index}>
            <Path d={path} fill={tint} opacity={0.28} />
            <Rect x={x} y={y} width={NODE_WIDTH} height={height} rx={2} fill={tint} />
          </Fragment>
        ))}
        <Rect {...layout.hub} width={NODE_WIDTH} rx={2} fill={colours.primary} />
      </Svg>
      {bands.map(({ band, y, height, isSource, title }, index) => (
        <View
          key={index}
          accessible
          style={[
            isSource ? styles.sourceLabel : styles.targetLabel,
            {
              top: y + (height - LABEL_HEIGHT) / 2,
              maxWidth: width / 2 - LABEL_INSET - NODE_WIDTH,
            },
          ]}
        >
          <AppText
            variant="smallLabel"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.labelLine}
          >
            {title}
          </AppText>
          <AppText variant="caption" allowFontScaling={false} style={styles.labelLine}>
            {formatMoney(
              { amountMinor: band.amountMinor, currency: analysis.currency },
              { isRounded: true },
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sourceLabel: { position: 'absolute', left: LABEL_INSET },
  targetLabel: { position: 'absolute', right: LABEL_INSET, alignItems: 'flex-end' },
  labelLine: { fontSize: 12, lineHeight: LABEL_HEIGHT / 2 },
});
