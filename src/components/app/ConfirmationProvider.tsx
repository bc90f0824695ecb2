import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmationContext,
  type Confirmation,
  type RequestConfirmation,
} from '../../hooks/useConfirmation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => {
        setPending({ ...confirmation, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    setIsVisible(false);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={isVisible} collapsable={false} style={styles.content}>
        {children}
      </View>
      {pending && (
        <Sheet
          isAtRoot
          title={pending.title}
          isVisible={isVisible}
          onClose={() => answerRequest(false)}
          footer={
            <>
              <Button
                variant={pending.isDestructive ? 'destructive' : 'primary'}
                label={pending.confirmLabel}
                onPress={() => answerRequest(true)}
              />
              <Button
                variant="text"
                label={pending.cancelLabel ?? t('cancel')}
                onPress={() => answerRequest(false)}
              />
            </>
          }
        >
          <AppText colour="textSecondary" isCentred>
            {pending.message}
          </AppText>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
