import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { Sheet, type SheetState } from '../common/Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface PromptProps extends PropsWithChildren {
  field: TextFieldProps;
  initialText?: string;
  isRequired?: boolean;
  /** A rejection is shown beside the field and keeps the sheet open. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

function TextPrompt({
  field,
  initialText = '',
  isRequired,
  onSave,
  onClose,
  children,
}: PromptProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const save = useAction(async () => {
    if (isRequired && text.trim() === '') {
      setErrorMessage(t('errors.required'));
      return;
    }
    await onSave(text.trim());
    onClose();
  }, setErrorMessage);
  return (
    <>
      <TextField
        autoFocus
        returnKeyType="done"
        {...field}
        value={text}
        onChangeText={setText}
        errorMessage={errorMessage}
        onSubmitEditing={save.run}
      />
      <Button label={t('save')} isLoading={save.isRunning} onPress={save.run} />
      {children}
    </>
  );
}

/** A sheet that edits one text. `children` are further actions. */
export function TextPromptSheet({
  title,
  isVisible,
  ...promptProps
}: PromptProps & SheetState & { title: string }): ReactElement {
  return (
    <Sheet title={title} isVisible={isVisible} onClose={promptProps.onClose}>
      <TextPrompt {...promptProps} />
    </Sheet>
  );
}
