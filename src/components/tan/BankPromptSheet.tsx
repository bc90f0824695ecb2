import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../hooks/usePlatform';
import type { BankPrompt } from '../../types/bankPrompt';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ApprovalPrompt } from './ApprovalPrompt';
import { TanMediumPrompt, TanMethodPrompt } from './ChoicePrompts';
import { PinPrompt } from './PinPrompt';
import { TanPrompt } from './TanPrompt';

function PromptContent({ prompt }: { prompt: BankPrompt }): ReactElement {
  switch (prompt.kind) {
    case 'pin':
      return <PinPrompt prompt={prompt} />;
    case 'tanMethod':
      return <TanMethodPrompt prompt={prompt} />;
    case 'tanMedium':
      return <TanMediumPrompt prompt={prompt} />;
    case 'tan':
      return <TanPrompt prompt={prompt} />;
    case 'approval':
      return <ApprovalPrompt prompt={prompt} />;
  }
}

/** Answers the questions of all bank dialogs, one at a time. Locking the app cancels them. */
export function BankPromptSheet(): ReactElement {
  const { t } = useTranslation(['logins', 'common']);
  const { promptQueue } = useAppContext();
  const prompts = useSyncExternalStore(promptQueue.subscribe, promptQueue.getPrompts);
  // An answered prompt stays on the sheet during the closing animation.
  const [shownPrompt, setShownPrompt] = useState<BankPrompt | null>(null);
  if (prompts.length > 0 && prompts[0] !== shownPrompt) {
    setShownPrompt(prompts[0]);
  }
  const cancelPrompt = (): void => shownPrompt?.cancel();

  useEffect(() => () => promptQueue.cancelAll(), [promptQueue]);

  return (
    <Sheet
      isAtRoot
      isDismissible={false}
      isVisible={prompts.length > 0}
      onClose={cancelPrompt}
      onHidden={() => setShownPrompt(null)}
      footer={
        <>
          <Button
            variant={shownPrompt?.kind === 'approval' ? 'outline' : 'text'}
            label={t('common:cancel')}
            onPress={cancelPrompt}
          />
          {prompts.length > 1 && (
            <AppText variant="caption" colour="textSecondary" isCentred>
              {t('prompt.queued', { count: prompts.length - 1 })}
            </AppText>
          )}
        </>
      }
    >
      {shownPrompt && <PromptContent key={shownPrompt.id} prompt={shownPrompt} />}
    </Sheet>
  );
}
