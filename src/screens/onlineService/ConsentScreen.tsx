import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Headline } from '../../components/common/Headline';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { AccountSelection } from '../../components/logins/AccountSelection';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useConsentFlow } from '../../hooks/useConsentFlow';
import { useAppContext } from '../../hooks/usePlatform';
import { useColours } from '../../hooks/useTheme';
import type { ScreenProps } from '../../types/navigation';

const FACTS = [
  { key: 'scope', icon: 'eye', tint: PALETTE.teal },
  { key: 'login', icon: 'key-round', tint: PALETTE.amber },
  { key: 'relay', icon: 'shield-check', tint: PALETTE.violet },
  { key: 'duration', icon: 'calendar-clock', tint: PALETTE.green },
] as const;

function ApprovalWait({
  bankName,
  approvalUrl,
}: {
  bankName: string;
  approvalUrl: string;
}): ReactElement {
  const { t } = useTranslation(['onlineService', 'common']);
  const { goBack } = useNavigation();
  const { browser } = useAppContext();
  const { primary } = useColours();
  const reopening = useAction(() => browser.openUrl(approvalUrl));
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button variant="outline" label={t('consent.reopen')} onPress={reopening.run} />
          <Button variant="text" label={t('common:cancel')} onPress={goBack} />
        </>
      }
    >
      <EmptyState
        picture="smartphone"
        title={t('consent.waitingTitle', { bankName })}
        message={t('consent.waitingMessage')}
      >
        <ActivityIndicator color={primary} />
      </EmptyState>
    </Screen>
  );
}

export function ConsentScreen({ route }: ScreenProps<'Consent'>): ReactElement {
  const { bankName } = route.params;
  const { t } = useTranslation('onlineService');
  const { connection, approvalUrl, errorMessage, selectionRequest } = useConsentFlow(route.params);

  if (selectionRequest) {
    return <AccountSelection bankName={bankName} request={selectionRequest} />;
  }
  if (approvalUrl !== null) {
    return <ApprovalWait bankName={bankName} approvalUrl={approvalUrl} />;
  }
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('consent.start', { bankName })}
          isLoading={connection.isRunning}
          onPress={connection.run}
        />
      }
    >
      <Headline>
        <IconTile icon="cloud" tint={PALETTE.blue} size={56} />
        <AppText variant="title" isCentred>
          {t('consent.title', { bankName })}
        </AppText>
      </Headline>
      {errorMessage !== null && (
        <Banner tone="error" title={t('consent.failed')} message={errorMessage} />
      )}
      <ListCard>
        {FACTS.map(({ key, ...tile }) => (
          <ListRow
            key={key}
            {...tile}
            title={t(`consent.facts.${key}.title`)}
            subtitle={t(`consent.facts.${key}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
