import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
}

/** The logo and a greeting above `children`, centred on the screen. */
export function BrandedContent({ title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.greeting}>
        <Logo />
        <AppText role="heading" variant="largeTitle" isCentred style={styles.title}>
          {title}
        </AppText>
        <AppText colour="textSecondary" isCentred>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 16, justifyContent: 'center', gap: 14 },
  greeting: { alignItems: 'center', gap: 6, marginBottom: 24 },
  title: { marginTop: 14 },
});
