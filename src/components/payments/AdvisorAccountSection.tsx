import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { AdvisorAccount } from '../../services/advisor/advisorOrders';
import { useOpenAdvisorFileMutation } from '../../store/api/advisorApi';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Section } from '../common/Section';
import { ORDER_TILES, STATUS_APPEARANCES } from './orderAppearance';
import { PaymentRow } from './PaymentRow';

const FILE_TILES = {
  salaries: ORDER_TILES.advisorApproval,
  transfers: ORDER_TILES.batch,
  debits: ORDER_TILES.debit,
};

function FileRow({
  accountId,
  file,
  order,
}: AdvisorAccount['entries'][number] & { accountId: string }): ReactElement {
  const { t } = useTranslation(['advisor', 'payments']);
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const [openFile] = useOpenAdvisorFileMutation();
  const status = order?.status ?? 'draft';
  const opening = useAction(async () => {
    const orderId = await openFile({ accountId, file }).unwrap();
    navigate(status === 'draft' ? 'PaymentReview' : 'PaymentResult', { orderId });
  });
  return (
    <PaymentRow
      leading={<IconTile {...FILE_TILES[file.kind]} />}
      title={t(`kinds.${file.kind}`)}
      money={file}
      subtitle={file.submitterName}
      dateText={`${t('payments:paymentCount', { count: file.itemCount })} · ${formatDate(file.executeOn)}`}
      badge={
        status !== 'draft' && (
          <Badge
            tone={STATUS_APPEARANCES[status].tone}
            label={t(status === 'sent' ? 'approved' : `payments:statuses.${status}`)}
          />
        )
      }
      onPress={opening.run}
    />
  );
}

export function AdvisorAccountSection({
  account,
  entries,
  fetchedAt,
}: AdvisorAccount): ReactElement {
  const { t } = useTranslation('advisor');
  const { formatDateTime } = useFormatters();
  return (
    <Section title={`${account.name} · ${account.bankName}`}>
      <ListCard>
        {entries.map(entry => (
          <FileRow key={entry.file.fileId} accountId={account.id} {...entry} />
        ))}
      </ListCard>
      {fetchedAt !== null && (
        <AppText variant="caption" colour="textSecondary" isCentred>
          {t('lastUpdated', { time: formatDateTime(fetchedAt) })}
        </AppText>
      )}
    </Section>
  );
}
