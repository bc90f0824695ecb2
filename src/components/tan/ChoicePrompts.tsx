import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BankPrompt } from '../../types/bankPrompt';
import type { TanMethodKind } from '../../types/tan';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import type { IconName } from '../icons/Icon';
import { PromptHeader } from './PromptHeader';

const METHOD_ICONS: Record<TanMethodKind, IconName> = {
  decoupled: 'smartphone',
  qr: 'qr-code',
  photo: 'scan-line',
  flicker: 'credit-card',
  typed: 'key-round',
};

export function TanMethodPrompt({ prompt }: { prompt: BankPrompt<'tanMethod'> }): ReactElement {
  const { t } = useTranslation('logins');
  return (
    <>
      <PromptHeader title={t('prompt.methodTitle')} caption={prompt.bankName} />
      <ListCard>
        {prompt.methods.map(({ id, name, kind }) => (
          <ListRow
            key={id}
            icon={METHOD_ICONS[kind]}
            title={name}
            subtitle={t(`methodKinds.${kind}`)}
            onPress={() => prompt.submit(id)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function KeyUserPrompt({ prompt }: { prompt: BankPrompt<'keyUser'> }): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <>
      <PromptHeader title={t('prompt.userTitle')} caption={prompt.bankName} />
      <ListCard>
        {prompt.userIds.map((userId, index) => (
          <ListRow key={index} icon="user" title={userId} onPress={() => prompt.submit(index)} />
        ))}
      </ListCard>
    </>
  );
}

export function TanMediumPrompt({ prompt }: { prompt: BankPrompt<'tanMedium'> }): ReactElement {
  const { t } = useTranslation('logins');
  return (
    <>
      <PromptHeader title={t('prompt.mediumTitle')} caption={prompt.bankName} />
      <ListCard>
        {prompt.mediumNames.map(name => (
          <ListRow key={name} icon="smartphone" title={name} onPress={() => prompt.submit(name)} />
        ))}
      </ListCard>
    </>
  );
}
