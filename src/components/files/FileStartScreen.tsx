import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileReaderState } from '../../hooks/files/useFileReader';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import type { IconName } from '../icons/Icon';

interface Props extends PropsWithChildren {
  title: string;
  icon: IconName;
  heading: string;
  message: string;
  reader: FileReaderState;
}

/** Says which file is needed, and then shows the progress of reading it or why it was refused. */
export function FileStartScreen({
  title,
  icon,
  heading,
  message,
  reader: { chooseFile, fraction, errorMessage },
  children,
}: Props): ReactElement {
  const { t } = useTranslation('files');
  return (
    <Screen
      title={title}
      footer={
        fraction === null ? (
          <Button
            icon="folder"
            label={t(errorMessage ? 'chooseAnotherFile' : 'chooseFile')}
            onPress={chooseFile}
          />
        ) : (
          <ProgressBar label={t('reading')} fraction={fraction} />
        )
      }
    >
      {errorMessage ? (
        <EmptyState
          picture="circle-alert"
          tone="error"
          title={t('refused')}
          message={errorMessage}
        />
      ) : (
        <>
          <EmptyState picture={icon} title={heading} message={message} />
          {children}
        </>
      )}
    </Screen>
  );
}
