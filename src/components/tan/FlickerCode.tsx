import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import { RADIUS, SCREEN_MARGIN } from '../../constants/layout';
import { buildFlickerFrames } from '../../fints/tan/flickerCode';
import { useFlickerSettings, type FlickerSettings } from '../../hooks/useFlickerSettings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

// The generator's light sensors need full contrast in both themes.
const LIT_COLOUR = '#FFFFFF';
const UNLIT_COLOUR = '#000000';
const WIDTH_RANGE = { min: 160, step: 8 };
const FRAME_RATE_RANGE = { min: 2, max: 40, step: 2 };

function AlignmentMark(): ReactElement {
  return (
    <Svg width={14} height={10}>
      <Polygon points="0,0 14,0 7,10" fill={LIT_COLOUR} />
    </Svg>
  );
}

function FlickerBars({ code, width, frameRate }: FlickerSettings & { code: string }): ReactElement {
  const { t } = useTranslation('logins');
  const frames = useMemo(() => buildFlickerFrames(code), [code]);
  const [frameIndex, setFrameIndex] = useState(0);

  // The next frame is scheduled after each render, because a skipped frame corrupts the code.
  useEffect(() => {
    const timer = setTimeout(
      () => setFrameIndex((frameIndex + 1) % frames.length),
      1000 / frameRate,
    );
    return () => clearTimeout(timer);
  }, [frameIndex, frameRate, frames.length]);

  const bars = frames[frameIndex];
  return (
    <View accessible role="img" aria-label={t('flicker.label')} style={[styles.field, { width }]}>
      {bars.map((isLit, index) => (
        <View key={index} style={styles.column}>
          {(index === 0 || index === bars.length - 1) && <AlignmentMark />}
          <View style={[styles.bar, isLit && styles.litBar]} />
        </View>
      ))}
    </View>
  );
}

interface AdjusterProps {
  setting: 'size' | 'speed';
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

function Adjuster({ setting, value, min, max, step, onChange }: AdjusterProps): ReactElement {
  const { t } = useTranslation('logins');
  return (
    <View style={styles.adjuster}>
      <IconButton
        icon="minus"
        label={t(`flicker.${setting}.decrease`)}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <AppText variant="label" colour="textSecondary">
        {t(`flicker.${setting}.label`)}
      </AppText>
      <IconButton
        icon="plus"
        label={t(`flicker.${setting}.increase`)}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </View>
  );
}

/** The animated code for an optical chipTAN generator. With Reduce Motion it starts on request. */
export function FlickerCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('logins');
  const [settings, saveSettings] = useFlickerSettings();
  const [isRunning, setIsRunning] = useState(!useReducedMotion());
  const maxWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const width = Math.min(settings.width, maxWidth);

  if (!isRunning) {
    return (
      <Button
        variant="outline"
        icon="zap"
        label={t('flicker.start')}
        onPress={() => setIsRunning(true)}
      />
    );
  }
  return (
    <>
      <FlickerBars code={code} width={width} frameRate={settings.frameRate} />
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t('flicker.hint')}
      </AppText>
      <View style={styles.controls}>
        <Adjuster
          setting="size"
          {...WIDTH_RANGE}
          max={maxWidth}
          value={width}
          onChange={value => saveSettings({ ...settings, width: value })}
        />
        <Adjuster
          setting="speed"
          {...FRAME_RATE_RANGE}
          value={settings.frameRate}
          onChange={value => saveSettings({ ...settings, frameRate: value })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    padding: 10,
    gap: 8,
    borderRadius: RADIUS.field,
    backgroundColor: UNLIT_COLOUR,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  bar: { alignSelf: 'stretch', height: 96 },
  litBar: { backgroundColor: LIT_COLOUR },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 8 },
  adjuster: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
