import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';

interface Props {
  picture?: ReactNode;
  title: string;
  caption: string;
}

export function PromptHeader({ picture, title, caption }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      <AppText role="heading" variant="title" isCentred>
        {title}
      </AppText>
      <AppText variant="caption" colour="textSecondary" isCentred style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 4 },
  picture: { marginBottom: 6 },
  caption: { fontVariant: ['tabular-nums'] },
});
