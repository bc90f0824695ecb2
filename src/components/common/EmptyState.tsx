import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import { createStyleHook, useColours } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  /** An icon, which is drawn on stacked tiles, or an illustration. */
  picture: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
}

function StackedTiles({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.halo, { backgroundColor: colours[background] }]}>
      <View
        style={[
          styles.tile,
          styles.backTile,
          { backgroundColor: tone === 'info' ? colours.accent : colours[foreground] },
        ]}
      />
      <View style={[styles.tile, styles.frontTile]}>
        <Icon name={icon} size={32} colour={foreground} />
      </View>
    </View>
  );
}

/** A picture, a sentence and the next actions as `children`. Also used for results and errors. */
export function EmptyState({
  picture,
  tone = 'info',
  title,
  message,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        {typeof picture === 'string' ? <StackedTiles icon={picture} tone={tone} /> : picture}
      </View>
      <AppText role="heading" variant="title" isCentred>
        {title}
      </AppText>
      <AppText colour="textSecondary" isCentred>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    container: { flexGrow: 1, padding: 16, justifyContent: 'center', gap: 8 },
    picture: { alignItems: 'center', marginBottom: 12 },
    halo: {
      width: 128,
      height: 128,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    tile: { width: 68, height: 68, borderRadius: RADIUS.card },
    backTile: { position: 'absolute', transform: [{ rotate: '-14deg' }, { translateX: -4 }] },
    frontTile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colours.divider,
      backgroundColor: colours.surface,
    },
    actions: { marginTop: 16, gap: 8 },
  }),
);
