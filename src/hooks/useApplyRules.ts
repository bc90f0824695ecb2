import { useTranslation } from 'react-i18next';
import { useApplyRulesMutation } from '../store/api/rulesApi';
import { showSuccessToast, useAction, type Action } from './useAction';

/** "Apply to existing", with a notice of the result. */
export function useApplyRules(): Action {
  const { t } = useTranslation('rules');
  const [applyRules] = useApplyRulesMutation();
  return useAction(async () => {
    showSuccessToast(t('applied', { count: await applyRules().unwrap() }));
  });
}
