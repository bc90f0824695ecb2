import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';

/** 15 % as the alpha digits of a hexadecimal colour. */
const BACKGROUND_ALPHA = '26';

export interface IconTileProps {
  icon: IconName;
  /** `#RRGGBB`; the primary colour by default. */
  tint?: string;
  size?: number;
}

export function IconTile({ icon, tint, size = 40 }: IconTileProps): ReactElement {
  const { primary } = useColours();
  const colour = tint ?? primary;
  const shape = { width: size, height: size, borderRadius: size * 0.35 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colour + BACKGROUND_ALPHA }]}>
      <Icon name={icon} tint={colour} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
