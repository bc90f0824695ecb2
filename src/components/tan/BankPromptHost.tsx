import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../hooks/usePlatform';
import { BankPromptSheet } from './BankPromptSheet';

/** Shows bank prompts above `children`, which screen readers skip while a prompt is open. */
export function BankPromptHost({ children }: PropsWithChildren): ReactElement {
  const { promptQueue } = useAppContext();
  const prompts = useSyncExternalStore(promptQueue.subscribe, promptQueue.getPrompts);
  return (
    <>
      <View aria-hidden={prompts.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      <BankPromptSheet prompts={prompts} />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
