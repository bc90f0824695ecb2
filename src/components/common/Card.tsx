import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** The teal card for a screen's main figure. */
export function HeroCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.hero, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    card: {
      padding: 16,
      gap: 12,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colours.divider,
      backgroundColor: colours.surface,
    },
    hero: {
      padding: 18,
      gap: 2,
      borderRadius: RADIUS.card,
      overflow: 'hidden',
      backgroundColor: colours.heroBackground,
    },
    list: { paddingVertical: 0, paddingHorizontal: 14, gap: 0 },
    divider: { height: 1, backgroundColor: colours.divider },
  }),
);
