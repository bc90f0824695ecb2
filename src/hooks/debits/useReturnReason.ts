import { useTranslation } from 'react-i18next';

/** Returns a function that puts an ISO 20022 return reason such as `AM04` into words. */
export function useReturnReason(): (code: string | null) => string {
  const { t } = useTranslation('debits');
  return code =>
    code === null
      ? t('reasons.MS03')
      : t(`reasons.${code}`, { defaultValue: t('reasons.other', { code }) });
}
