import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError, type ErrorCode } from '../../domain/errors';
import { showErrorToast, useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';

interface Props<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** A rejection is shown, and the input stays. */
  onSave: (output: Output) => Promise<unknown>;
  /** Replaces going back after a save. */
  onSaved?: () => void;
  /** The fields beside which failures of `onSave` are shown, instead of as a notice. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<Values>>>;
  saveLabel?: string;
  /** Disables saving and says why. */
  disabledReason?: string;
  /** Header buttons. `closeForm` goes back without asking, for example after a deletion. */
  renderActions?: (closeForm: (navigate?: () => void) => void) => ReactNode;
}

/** A form that validates, saves once and closes, and that asks before discarding input. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSave,
  onSaved,
  errorFields,
  saveLabel,
  disabledReason,
  renderActions,
  ...screenProps
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function showError(message: string, error: unknown): void {
    const name = errorFields?.[describeError(error).code];
    if (name) {
      form.setError(name, { message }, { shouldFocus: true });
    } else {
      showErrorToast(message);
    }
  }

  const save = useAction(
    () =>
      form.handleSubmit(async output => {
        await onSave(output);
        leaveScreen(onSaved);
      })(),
    showError,
  );
  return (
    <Screen
      {...screenProps}
      kind="form"
      actions={renderActions?.(leaveScreen)}
      footer={
        <>
          {disabledReason !== undefined && (
            <AppText variant="caption" colour="textSecondary" isCentred>
              {disabledReason}
            </AppText>
          )}
          <Button
            label={saveLabel ?? t('save')}
            isDisabled={disabledReason !== undefined}
            isLoading={save.isRunning}
            onPress={save.run}
          />
        </>
      }
    />
  );
}
