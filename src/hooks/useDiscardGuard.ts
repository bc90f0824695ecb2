import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen is left while `hasUnsavedInput` is set. Returns a function that leaves
 * without asking, for use after a save: it goes back, or calls `navigate`.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  // A saved form can stay below the next screen, and be edited again on return.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        isSavedRef.current = false;
      }),
    [navigation],
  );

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isSavedRef.current = true;
    navigate();
  };
}
