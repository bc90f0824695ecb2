import { useState } from 'react';
import type { ProgressOptions } from '../../formats/progress';
import type { PickedFile } from '../../platform/documentPicker';
import { pickFile } from '../../store/thunks/fileThunks';
import { useAction } from '../useAction';
import { useAppDispatch } from '../useStore';
import { useProgress } from './useProgress';

export interface FileReaderState {
  chooseFile(): Promise<void>;
  /** `null` unless a file is being read. */
  fraction: number | null;
  /** Why the last chosen file was refused. */
  errorMessage: string | null;
}

/** Lets the user choose a file and passes it to `readFile`, which rejects if it is unsuitable. */
export function useFileReader(
  readFile: (file: PickedFile, options: ProgressOptions) => Promise<void>,
): FileReaderState {
  const dispatch = useAppDispatch();
  const { fraction, trackProgress } = useProgress();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { run: chooseFile } = useAction(
    async () => {
      const file = await dispatch(pickFile());
      if (file) {
        setErrorMessage(null);
        await trackProgress(options => readFile(file, options));
      }
    },
    message => setErrorMessage(message),
  );
  return { chooseFile, fraction, errorMessage };
}
