import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useAnnotateTransactionMutation } from '../../store/api/transactionsApi';
import type { Transaction, TransactionId } from '../../types/transaction';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { TextPromptSheet } from '../forms/TextPromptSheet';

export function ReviewBanner({ transactionId }: { transactionId: TransactionId }): ReactElement {
  const { t } = useTranslation('transactions');
  const [annotateTransaction] = useAnnotateTransactionMutation();
  const accept = useAction(() =>
    annotateTransaction({ transactionId, needsReview: false }).unwrap(),
  );
  return (
    <Banner tone="info" title={t('review.title')} message={t('review.message')}>
      <Button variant="text" icon="check" label={t('review.accept')} onPress={accept.run} />
    </Banner>
  );
}

/** The note and the mark for a transfer between own accounts. */
export function AnnotationCard({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation('transactions');
  const [annotateTransaction] = useAnnotateTransactionMutation();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const transactionId = transaction.id;
  const markTransfer = useAction((isTransfer: boolean) =>
    annotateTransaction({ transactionId, isTransfer, isManualTransfer: true }).unwrap(),
  );
  return (
    <>
      <ListCard>
        <ListRow
          icon="notebook-pen"
          tint={PALETTE.blue}
          title={t(transaction.note ? 'detail.note' : 'detail.addNote')}
          subtitle={transaction.note}
          onPress={() => setIsEditingNote(true)}
        />
        <SwitchRow
          icon="arrow-left-right"
          tint={PALETTE.grey}
          title={t('betweenAccounts')}
          subtitle={t('detail.transferHint')}
          isOn={transaction.isTransfer}
          onChange={markTransfer.run}
        />
      </ListCard>
      <TextPromptSheet
        title={t('detail.note')}
        isVisible={isEditingNote}
        onClose={() => setIsEditingNote(false)}
        field={{ label: t('detail.noteLabel'), multiline: true, submitBehavior: 'submit' }}
        initialText={transaction.note}
        onSave={note => annotateTransaction({ transactionId, note }).unwrap()}
      />
    </>
  );
}
