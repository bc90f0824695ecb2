import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { DetailList } from '../../components/common/DetailRow';
import { Headline } from '../../components/common/Headline';
import { MenuButton } from '../../components/common/MenuSheet';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { CollectionHistory } from '../../components/debits/CollectionHistory';
import { MandateStatusBadge } from '../../components/debits/MandateRow';
import { Monogram } from '../../components/payments/Monogram';
import { PALETTE } from '../../constants/colours';
import { findOpenReturn, getMandateType } from '../../domain/debits/mandates';
import { formatIban } from '../../domain/iban';
import { useMandateQuery } from '../../hooks/debits/useMandateQuery';
import { useReturnReason } from '../../hooks/debits/useReturnReason';
import { useAction } from '../../hooks/useAction';
import { useOpenDebitForm } from '../../hooks/useAddOns';
import { useConfirmedAction } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeleteMandateMutation, useSetMandateRevokedMutation } from '../../store/api/debitsApi';
import type { MandateRecord } from '../../types/mandate';
import type { ScreenProps } from '../../types/navigation';

interface Props {
  mandate: MandateRecord;
}

function MandateMenu({
  mandate: { id: mandateId, accountId, name, isRevoked },
}: Props): ReactElement {
  const { t } = useTranslation(['debits', 'common']);
  const { navigate, goBack } = useNavigation();
  const [setRevoked] = useSetMandateRevokedMutation();
  const [deleteMandate] = useDeleteMandateMutation();
  const revocation = useAction(() => setRevoked({ mandateId, isRevoked: !isRevoked }).unwrap());
  const deletion = useConfirmedAction(
    {
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    },
    async () => {
      await deleteMandate(mandateId).unwrap();
      goBack();
    },
  );
  return (
    <MenuButton
      items={[
        {
          title: t('common:edit'),
          icon: 'pencil',
          onPress: () => navigate('MandateEditor', { accountId, mandateId }),
        },
        {
          title: t(isRevoked ? 'detail.reinstate' : 'detail.revoke'),
          icon: isRevoked ? 'undo-2' : 'archive',
          tint: PALETTE.amber,
          onPress: revocation.run,
        },
        { title: t('common:delete'), icon: 'trash-2', tint: PALETTE.coral, onPress: deletion.run },
      ]}
    />
  );
}

function MandateFacts({ mandate }: Props): ReactElement {
  const { t } = useTranslation('debits');
  const { formatDate, formatMoney } = useFormatters();
  const { feeMinor, status } = mandate;
  return (
    <DetailList
      details={[
        { label: t('columns.reference'), value: mandate.reference, isMonospaced: true },
        { label: t('columns.holderName'), value: mandate.holderName },
        { label: t('columns.iban'), value: formatIban(mandate.iban), isMonospaced: true },
        { label: t('columns.bic'), value: mandate.bic, isMonospaced: true },
        {
          label: t('columns.fee'),
          value: feeMinor === null ? null : formatMoney({ amountMinor: feeMinor, currency: 'EUR' }),
          isMonospaced: true,
        },
        { label: t('fields.type'), value: t(`types.${getMandateType(mandate)}`) },
        { label: t('columns.signedOn'), value: formatDate(mandate.signedOn) },
        {
          label: t('detail.expiresOn'),
          value: status === 'active' ? formatDate(mandate.expiresOn) : null,
        },
      ]}
    />
  );
}

function MandateDetail({ mandate }: Props): ReactElement {
  const { id: mandateId, accountId, name, status, collections } = mandate;
  const { t } = useTranslation('debits');
  const { formatDate } = useFormatters();
  const describeReason = useReturnReason();
  const openDebitForm = useOpenDebitForm();
  const openReturn = findOpenReturn(mandate);
  return (
    <Screen
      title={t('detail.title')}
      actions={<MandateMenu mandate={mandate} />}
      footer={
        status === 'active' && (
          <Button
            label={t(openReturn ? 'detail.collectAgain' : 'detail.collect')}
            onPress={() => openDebitForm.run({ kind: 'debit', accountId, mandateId })}
          />
        )
      }
    >
      <Headline>
        <Monogram isLarge name={name} />
        <AppText variant="title" isCentred>
          {name}
        </AppText>
        <View>
          <MandateStatusBadge status={status} />
        </View>
      </Headline>
      {openReturn && (
        <Banner
          tone="error"
          icon="undo-2"
          title={describeReason(openReturn.reason)}
          message={t('detail.returnedOn', { date: formatDate(openReturn.date) })}
        />
      )}
      {status === 'expired' && (
        <Banner
          tone="warning"
          title={t('detail.expiredTitle')}
          message={t('detail.expiredMessage')}
        />
      )}
      <MandateFacts mandate={mandate} />
      {collections.length > 0 && <CollectionHistory collections={collections} />}
    </Screen>
  );
}

export function MandateDetailScreen({
  route: { params },
}: ScreenProps<'MandateDetail'>): ReactElement {
  const { t } = useTranslation('debits');
  return (
    <QueryScreen
      title={t('detail.title')}
      query={useMandateQuery(params.accountId, params.mandateId)}
    >
      {mandate => <MandateDetail mandate={mandate} />}
    </QueryScreen>
  );
}
