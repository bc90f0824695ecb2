import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PALETTE } from '../../constants/colours';
import { parseCardPin } from '../../fints/security/card/cardPin';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { BankPrompt } from '../../types/bankPrompt';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { IconTile } from '../common/IconTile';
import { FormTextField } from '../forms/FormTextField';
import { PromptActions } from './PromptActions';
import { PromptHeader } from './PromptHeader';
import { SummaryRows } from './SummaryRows';
import { useDelayedFocus } from './useDelayedFocus';

const CARD_POLL_INTERVAL_MS = 1000;

const PROBLEM_TILES = {
  noReader: { icon: 'usb', tint: PALETTE.amber },
  noCard: { icon: 'credit-card', tint: PALETTE.blue },
} as const;

export function CardPrompt({ prompt }: { prompt: BankPrompt<'card'> }): ReactElement {
  const { t } = useTranslation('keys');
  const { bankName, problem, submit } = prompt;
  useEffect(() => {
    const timer = setInterval(submit, CARD_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [submit]);
  return (
    <>
      <PromptHeader
        picture={<IconTile {...PROBLEM_TILES[problem]} size={56} />}
        title={t(`prompt.${problem}.title`)}
        caption={bankName}
      />
      <AppText isCentred>{t(`prompt.${problem}.text`)}</AppText>
    </>
  );
}

export function CardPinPrompt({ prompt }: { prompt: BankPrompt<'cardPin'> }): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <>
      <PromptHeader
        picture={<IconTile icon="credit-card" size={56} />}
        title={t('prompt.cardPinTitle')}
        caption={prompt.bankName}
      />
      <SummaryRows rows={prompt.summaryRows} />
    </>
  );
}

export function CardPinInput({ prompt }: { prompt: BankPrompt<'cardPin'> }): ReactElement {
  const { t } = useTranslation(['keys', 'logins']);
  const { buildParsed } = useFieldSchemas();
  const form = useSchemaForm({ pin: '' }, () => z.object({ pin: buildParsed(parseCardPin) }));
  const submitForm = form.handleSubmit(({ pin }) => prompt.submit(pin));
  const attemptText = t('prompt.attempts', { count: prompt.remainingAttemptCount });
  useDelayedFocus(form.setFocus, 'pin');
  return (
    <>
      {prompt.isRetry && <Banner tone="error" title={t('prompt.wrongPin')} message={attemptText} />}
      <FormTextField
        form={form}
        name="pin"
        label={t('prompt.cardPin')}
        hint={prompt.isRetry ? undefined : attemptText}
        isSecret
        keyboardType="number-pad"
        onSubmitEditing={() => submitForm()}
      />
      <PromptActions
        submitLabel={t('logins:prompt.tanSubmit')}
        onSubmit={submitForm}
        onCancel={prompt.cancel}
      />
    </>
  );
}
