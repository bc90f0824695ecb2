import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBankAction } from '../../hooks/useBankRefresh';
import { useAppDispatch } from '../../hooks/useStore';
import type { LoginSummary } from '../../services/logins/manageLogins';
import { resubmitKeys, shareIniLetter } from '../../store/thunks/keyThunks';
import { Button } from '../common/Button';
import { StepList } from './StepList';

/** The way from a created key file to an active login. */
export function ActivationSteps({ login }: { login: LoginSummary }): ReactElement {
  const { t } = useTranslation('keys');
  const dispatch = useAppDispatch();
  const submission = useBankAction(() => dispatch(resubmitKeys(login.id)));
  const sharing = useAction(() => dispatch(shareIniLetter(login.id)));
  const submissionStep = login.keyAccess?.enrolment?.isSubmitted
    ? { title: t('activation.sentTitle'), text: t('activation.sentText'), isDone: true }
    : {
        title: t('activation.unsentTitle'),
        text: t('activation.unsentText'),
        action: (
          <Button
            variant="outline"
            icon="send"
            label={t('activation.resend')}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        ),
      };
  return (
    <StepList
      steps={[
        submissionStep,
        {
          title: t('activation.letterTitle'),
          text: t('activation.letterText'),
          action: (
            <Button
              variant="outline"
              icon="share"
              label={t('activation.shareLetter')}
              isLoading={sharing.isRunning}
              onPress={sharing.run}
            />
          ),
        },
        { title: t('activation.waitTitle'), text: t('activation.waitText') },
      ]}
    />
  );
}
