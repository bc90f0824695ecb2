import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../domain/errors';

/** Returns a function that gives the translated sentence for any error or `ErrorDescriptor`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const { code, parameters } = describeError(error);
      return t(code.replace('.', ':errors.'), {
        defaultValue: t('errors.unexpected'),
        // i18next writes to this object for a nested key, and Redux state is frozen.
        replace: { ...parameters },
      });
    },
    [t],
  );
}
