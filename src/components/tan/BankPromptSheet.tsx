import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../hooks/usePlatform';
import type { BankPrompt } from '../../types/bankPrompt';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ApprovalActions, ApprovalPrompt } from './ApprovalPrompt';
import { CardPinInput, CardPinPrompt, CardPrompt } from './CardPrompts';
import { KeyUserPrompt, TanMediumPrompt, TanMethodPrompt } from './ChoicePrompts';
import { BankKeyActions, BankKeyPrompt, KeyPasswordInput, KeyPasswordPrompt } from './KeyPrompts';
import { PinInput, PinPrompt } from './PinPrompt';
import { TanInput, TanPrompt } from './TanPrompt';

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
    case 'keyPassword':
      return <KeyPasswordPrompt prompt={prompt} />;
    case 'keyUser':
      return <KeyUserPrompt prompt={prompt} />;
    case 'bankKey':
      return <BankKeyPrompt prompt={prompt} />;
    case 'card':
      return <CardPrompt prompt={prompt} />;
    case 'cardPin':
      return <CardPinPrompt prompt={prompt} />;
  }
}

/** The field and the buttons. They do not scroll, so they stay above the keyboard. */
function PromptFooter({ prompt }: { prompt: BankPrompt }): ReactElement {
  const { t } = useTranslation();
  switch (prompt.kind) {
    case 'pin':
      return <PinInput prompt={prompt} />;
    case 'tan':
      return <TanInput prompt={prompt} />;
    case 'approval':
      return <ApprovalActions prompt={prompt} />;
    case 'keyPassword':
      return <KeyPasswordInput prompt={prompt} />;
    case 'bankKey':
      return <BankKeyActions prompt={prompt} />;
    case 'cardPin':
      return <CardPinInput prompt={prompt} />;
    default:
      return <Button variant="outline" label={t('cancel')} onPress={prompt.cancel} />;
  }
}

/** Answers the questions of all bank dialogs, one at a time. Locking the app cancels them. */
export function BankPromptSheet({ prompts }: { prompts: readonly BankPrompt[] }): ReactElement {
  const { t } = useTranslation('logins');
  const { promptQueue } = useAppContext();
  // While the sheet closes it keeps the answered prompt, and a new one waits until it reopens.
  const [shownPrompt, setShownPrompt] = useState<BankPrompt | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const nextPrompt = prompts.length > 0 ? prompts[0] : null;
  if (!isClosing && nextPrompt !== shownPrompt) {
    setShownPrompt(nextPrompt ?? shownPrompt);
    setIsClosing(nextPrompt === null);
  }

  function finishClosing(): void {
    setShownPrompt(null);
    setIsClosing(false);
  }

  const cancelPrompt = (): void => shownPrompt?.cancel();

  useEffect(() => () => promptQueue.cancelAll(), [promptQueue]);

  return (
    <Sheet
      isAtRoot
      isDismissible={false}
      isVisible={shownPrompt !== null && !isClosing}
      onClose={cancelPrompt}
      onHidden={finishClosing}
      footer={
        <>
          {shownPrompt && <PromptFooter key={shownPrompt.id} prompt={shownPrompt} />}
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
