import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A figure at the right edge, such as the section's total. */
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, detail, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="amountSmall" colour="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<Props>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
