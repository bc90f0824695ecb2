import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { Icon, type IconName } from '../icons/Icon';

interface TileProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** One of the two main choices of the type picker. */
export function FeatureTile({
  icon,
  title,
  subtitle,
  isAccent,
  onPress,
}: TileProps & { subtitle: string; isAccent?: boolean }): ReactElement {
  const styles = useStyles();
  const colour = isAccent ? 'onAccent' : 'heroText';
  return (
    <Touchable
      aria-label={title}
      onPress={() => onPress()}
      style={[styles.feature, isAccent && styles.accent]}
    >
      <Icon name={icon} size={26} colour={colour} />
      <View>
        <AppText variant="subheading" colour={colour} maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
        <AppText variant="caption" colour={isAccent ? colour : 'heroTextSecondary'}>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A third of a row in the type picker. */
export function GridTile({
  icon,
  tint,
  title,
  onPress,
}: TileProps & { tint: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.cell}>
      <IconTile icon={icon} tint={tint} size={52} />
      <AppText variant="smallLabel" isCentred maxFontSizeMultiplier={1.1}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    feature: {
      flex: 1,
      padding: 14,
      gap: 20,
      justifyContent: 'space-between',
      borderRadius: RADIUS.card,
      backgroundColor: colours.heroBackground,
    },
    accent: { backgroundColor: colours.accent },
    cell: { width: '33.33%', paddingVertical: 8, gap: 6, alignItems: 'center' },
  }),
);
