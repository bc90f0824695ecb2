import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumFees } from '../../domain/debits/mandates';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { needsLastCollection, type MemberImportPreview } from '../../services/debits/importMembers';
import { useImportMembersMutation } from '../../store/api/debitsApi';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Headline } from '../common/Headline';
import { IconTile } from '../common/IconTile';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { DateField } from '../forms/DateField';
import { ExpandableList } from '../payments/ExpandableList';
import { MandateRow } from './MandateRow';

const CHANGES = ['updated', 'added', 'unchanged'] as const;
const MAX_LISTED_LINE_COUNT = 12;

interface Props {
  accountId: string;
  preview: MemberImportPreview;
  onBack: () => void;
}

function formatLineNumbers(lineNumbers: number[]): string {
  const suffix = lineNumbers.length > MAX_LISTED_LINE_COUNT ? ', …' : '';
  return lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).join(', ') + suffix;
}

/** Shows what a member list would change, and imports it. */
export function MemberImportReview({ accountId, preview, onBack }: Props): ReactElement {
  const { fileName, members, plan, skippedLineNumbers } = preview;
  const { t } = useTranslation('debits');
  const { goBack } = useNavigation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const [lastCollectedOn, setLastCollectedOn] = useState('');
  const [importMembers] = useImportMembersMutation();
  const mandates = plan.map(({ mandate }) => mandate);
  const oldCount = mandates.filter(needsLastCollection).length;
  const memberImport = useAction(async () => {
    await importMembers({
      accountId,
      members,
      lastCollectedOn: lastCollectedOn || undefined,
    }).unwrap();
    showSuccessToast(t('import.done', { count: members.length }));
    goBack();
  });

  return (
    <Screen
      title={t('import.title')}
      onBack={onBack}
      footer={
        <Button
          label={t('import.confirm', { count: members.length })}
          isLoading={memberImport.isRunning}
          onPress={memberImport.run}
        />
      }
    >
      <Headline>
        <IconTile icon="users" size={56} />
        <AppText variant="title" isCentred>
          {t('import.found', { count: members.length })}
        </AppText>
        <AppText variant="caption" colour="textSecondary" isCentred>
          {fileName}
        </AppText>
      </Headline>
      {skippedLineNumbers.length > 0 && (
        <Banner
          tone="info"
          title={t('import.skippedTitle', { count: skippedLineNumbers.length })}
          message={t('import.skippedMessage', { lines: formatLineNumbers(skippedLineNumbers) })}
        />
      )}
      {oldCount > 0 && (
        <Banner
          tone="warning"
          title={t('import.oldTitle', { count: oldCount })}
          message={t('import.oldMessage')}
        >
          <DateField
            label={t('editor.lastCollectedOn')}
            maxDate={today}
            value={lastCollectedOn}
            onChange={setLastCollectedOn}
          />
        </Banner>
      )}
      {CHANGES.map(change => {
        const items = plan.filter(item => item.change === change).map(({ mandate }) => mandate);
        return (
          items.length > 0 && (
            <Section
              key={change}
              title={`${t(`import.changes.${change}`)} · ${items.length}`}
              detail={formatMoney(sumFees(items))}
            >
              <ExpandableList
                items={items}
                renderItem={mandate => <MandateRow key={mandate.id} mandate={mandate} />}
              />
            </Section>
          )
        );
      })}
    </Screen>
  );
}
