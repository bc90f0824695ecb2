import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import { useColours } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const colours = useColours();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colours[background] }]}>
      {icon && <Icon name={icon} size={13} colour={foreground} />}
      <AppText variant="smallLabel" colour={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
