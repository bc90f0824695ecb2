import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SkeletonList } from '../../components/common/Skeleton';
import { FileStartScreen } from '../../components/files/FileStartScreen';
import { SepaNotices } from '../../components/import/SepaNotices';
import { SepaPartList } from '../../components/import/SepaPartList';
import { SepaTotalCard } from '../../components/import/SepaTotalCard';
import { ItemList } from '../../components/payments/ItemList';
import { PALETTE } from '../../constants/colours';
import { useFileReader } from '../../hooks/files/useFileReader';
import { useSepaPlan } from '../../hooks/files/useSepaPlan';
import { useAction } from '../../hooks/useAction';
import { useDebitGate } from '../../hooks/useAddOns';
import { useConfirmedAction } from '../../hooks/useConfirmation';
import { useAppDispatch } from '../../hooks/useStore';
import {
  listDocumentOrders,
  readSepaFile,
  repeatSubmission,
  type SepaFile,
} from '../../services/import/readSepaFile';
import { isEffective, type SepaPart } from '../../services/import/sepaParts';
import { runFileTask, saveSepaDraft } from '../../store/thunks/fileThunks';

interface PreviewProps {
  fileName: string;
  file: SepaFile;
  /** `null` returns to the choice of a file. */
  onFileChange: (file: SepaFile | null) => void;
}

function SepaPreview({ fileName, file, onFileChange }: PreviewProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { navigate, goBack } = useNavigation();
  const dispatch = useAppDispatch();
  const checkDebitAccess = useDebitGate();
  const query = useSepaPlan(file);
  const orders = useMemo(() => listDocumentOrders(file.document), [file]);

  const openPart = useAction(async ({ account, order, sourceKey }: SepaPart) => {
    if (order && isEffective(order)) {
      navigate('PaymentResult', { orderId: order.id });
    } else if (file.document.kind === 'transfer' || (await checkDebitAccess(account.id))) {
      navigate('PaymentReview', { orderId: await dispatch(saveSepaDraft(file, sourceKey)) });
    }
  });
  const repeat = useConfirmedAction(
    {
      title: t('sepa.repeatTitle'),
      message: t('sepa.repeatMessage'),
      confirmLabel: t('sepa.repeatConfirm'),
      isDestructive: true,
    },
    async () => onFileChange(repeatSubmission(file)),
  );

  function renderFooter(parts: SepaPart[]): ReactElement {
    if (parts.length === 0) {
      return <Button label={t('chooseAnotherFile')} onPress={() => onFileChange(null)} />;
    }
    const openIndex = parts.findIndex(part => !isEffective(part.order));
    if (openIndex < 0) {
      return (
        <>
          <Button label={t('common:done')} onPress={goBack} />
          {parts.every(part => part.order?.status === 'sent') && (
            <Button variant="text" label={t('sepa.repeat')} onPress={repeat.run} />
          )}
        </>
      );
    }
    const label =
      parts.length > 1
        ? t('sepa.reviewPart', { number: openIndex + 1, partCount: parts.length })
        : t('sepa.review');
    return (
      <Button
        label={label}
        isLoading={openPart.isRunning}
        onPress={() => openPart.run(parts[openIndex])}
      />
    );
  }

  return (
    <QueryScreen
      title={t('sepa.title')}
      query={query}
      skeleton={<SkeletonList headerHeight={116} />}
    >
      {plan => (
        <Screen title={t('sepa.title')} footer={renderFooter(plan.parts)}>
          <SepaTotalCard fileName={fileName} orders={orders} />
          <SepaNotices key={file.submissionNumber} {...plan} />
          {plan.parts.length > 0 && <SepaPartList parts={plan.parts} onPartPress={openPart.run} />}
          <Section title={t(`sepa.lists.${file.document.kind}`)}>
            <ItemList items={orders} isDraft />
          </Section>
        </Screen>
      )}
    </QueryScreen>
  );
}

export function ImportSepaScreen(): ReactElement {
  const { t } = useTranslation('files');
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<SepaFile | null>(null);
  const [fileName, setFileName] = useState('');
  const reader = useFileReader(async ({ name, content }, options) => {
    setFileName(name);
    setFile(await dispatch(runFileTask(context => readSepaFile(context, content, options))));
  });

  return file ? (
    <SepaPreview fileName={fileName} file={file} onFileChange={setFile} />
  ) : (
    <FileStartScreen
      title={t('sepa.title')}
      icon="file-up"
      heading={t('sepa.heading')}
      message={t('sepa.message')}
      reader={reader}
    >
      <ListCard>
        <ListRow
          icon="file-text"
          tint={PALETTE.blue}
          title={t('sepa.formatsTitle')}
          subtitle={t('sepa.formatsHint')}
        />
        <ListRow
          icon="shield-check"
          tint={PALETTE.green}
          title={t('sepa.checksTitle')}
          subtitle={t('sepa.checksHint')}
        />
      </ListCard>
    </FileStartScreen>
  );
}
