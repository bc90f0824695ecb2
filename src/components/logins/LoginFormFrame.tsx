import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { BankConnection } from '../../hooks/useBankConnection';
import type { Bank } from '../../types/bank';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import type { Option } from '../common/OptionSheet';
import { Screen } from '../common/Screen';
import { PickerField } from '../forms/PickerField';
import { AccountSelection } from './AccountSelection';
import { BankRow } from './BankRow';

export interface LoginFormProps {
  bank: Bank;
  method: Omit<Option<unknown>, 'value'>;
  onEditMethod: () => void;
}

interface Props extends LoginFormProps, PropsWithChildren {
  connection: BankConnection;
  submitLabel?: string;
  onEditAddress?: () => void;
}

/** What the forms of all security methods share, and the account selection that follows them. */
export function LoginFormFrame({
  bank,
  method,
  onEditMethod,
  connection,
  submitLabel,
  onEditAddress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['logins', 'keys']);
  const { errorMessage, isRunning, selectionRequest } = connection;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [errorMessage]);

  if (selectionRequest) {
    return <AccountSelection bankName={bank.name} request={selectionRequest} />;
  }
  return (
    <Screen
      title={t('form.title')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={isRunning ? t('form.connecting') : (submitLabel ?? t('form.connect'))}
          isLoading={isRunning}
          onPress={connection.run}
        />
      }
    >
      <ListCard>
        <BankRow
          bank={bank}
          trailing={
            onEditAddress && (
              <IconButton
                isPlain
                icon="pencil"
                colour="textSecondary"
                label={t('form.changeAddress')}
                isDisabled={isRunning}
                onPress={onEditAddress}
              />
            )
          }
        />
      </ListCard>
      {errorMessage !== null && (
        <Banner tone="error" title={t('statusTitle.error')} message={errorMessage} />
      )}
      <PickerField
        label={t('keys:securityMethod')}
        icon={method.icon}
        tint={method.tint}
        valueText={method.title}
        onPress={() => !isRunning && onEditMethod()}
      />
      {children}
    </Screen>
  );
}
