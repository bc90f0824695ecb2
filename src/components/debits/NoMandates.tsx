import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoMandates({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('debits');
  const { navigate } = useNavigation();
  return (
    <EmptyState
      picture="users"
      title={t('register.emptyTitle')}
      message={t('register.emptyMessage')}
    >
      <Button label={t('import.title')} onPress={() => navigate('MemberImport', { accountId })} />
      <Button
        variant="text"
        label={t('editor.add')}
        onPress={() => navigate('MandateEditor', { accountId })}
      />
    </EmptyState>
  );
}
