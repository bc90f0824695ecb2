import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimestamp } from '../../hooks/useClock';
import type { BankPrompt } from '../../types/bankPrompt';
import { Button } from '../common/Button';
import { ChallengeDetails } from './ChallengeDetails';
import { CountdownRing } from './CountdownRing';
import { PromptHeader } from './PromptHeader';

const TICK_MS = 1000;

export function ApprovalPrompt({ prompt }: { prompt: BankPrompt<'approval'> }): ReactElement {
  const { t } = useTranslation('logins');
  const { bankName, summaryRows } = prompt;
  const { challenge, startedAt, expiresAt } = prompt.request;
  const remainingMs = Math.max(expiresAt - useTimestamp(TICK_MS), 0);
  return (
    <>
      <PromptHeader
        picture={<CountdownRing remainingFraction={remainingMs / (expiresAt - startedAt)} />}
        title={t('prompt.approvalTitle')}
        caption={t('prompt.approvalWaiting', { time: moment.utc(remainingMs).format('m:ss') })}
      />
      <ChallengeDetails bankName={bankName} challenge={challenge} summaryRows={summaryRows} />
    </>
  );
}

export function ApprovalActions({ prompt }: { prompt: BankPrompt<'approval'> }): ReactElement {
  const { t } = useTranslation(['logins', 'common']);
  return (
    <>
      {prompt.request.requiresConfirmation && (
        <Button label={t('prompt.approvalConfirm')} onPress={prompt.submit} />
      )}
      <Button variant="outline" label={t('common:cancel')} onPress={prompt.cancel} />
    </>
  );
}
