import type { AppThunk } from '..';
import { checkKeyFile, MAX_KEY_FILE_BYTE_COUNT } from '../../formats/keyFile/readKeyFile';
import type { PickedFile } from '../../platform/documentPicker';
import { renewBankKeys } from '../../services/keys/bankKeys';
import {
  connectCard,
  importKeyFile,
  type KeyFileRequest,
  type KeyTarget,
} from '../../services/keys/connectKeyLogin';
import { createKeyFile, submitKeys, type EnrolmentRequest } from '../../services/keys/enrolment';
import { exportIniLetter, exportKeyFile } from '../../services/keys/keyDocuments';
import { baseApi } from '../api/baseApi';
import { runConnection, type SelectAccounts } from './bankThunks';
import { runFileTask } from './fileThunks';

export function pickKeyFile(): AppThunk<PickedFile | null> {
  return runFileTask(async ({ documentPicker }) => {
    const file = await documentPicker.pickFile(MAX_KEY_FILE_BYTE_COUNT);
    if (file) {
      checkKeyFile(file.content);
    }
    return file;
  });
}

export function connectWithKeyFile(
  request: KeyFileRequest,
  selectAccounts: SelectAccounts,
): AppThunk {
  return runConnection(
    (context, options) => importKeyFile(context, request, options),
    selectAccounts,
  );
}

export function connectWithCard(target: KeyTarget, selectAccounts: SelectAccounts): AppThunk {
  return runConnection((context, options) => connectCard(context, target, options), selectAccounts);
}

/** Resolves with the ID of the new login. */
export function enrolKeyFile(request: EnrolmentRequest): AppThunk<string> {
  return runFileTask(
    context => createKeyFile(context, request),
    baseApi.util.invalidateTags(['Login']),
  );
}

export function resubmitKeys(loginId: string): AppThunk {
  return runFileTask(
    context => submitKeys(context, loginId),
    baseApi.util.invalidateTags(['Login']),
  );
}

export function checkBankKeys(loginId: string): AppThunk {
  return runFileTask(
    context => renewBankKeys(context, loginId),
    baseApi.util.invalidateTags(['Login']),
  );
}

export function shareIniLetter(loginId: string): AppThunk<boolean> {
  return runFileTask(async context =>
    context.sharing.shareFile(await exportIniLetter(context, loginId)),
  );
}

export function shareKeyFile(loginId: string): AppThunk<boolean> {
  return runFileTask(async context =>
    context.sharing.shareFile(await exportKeyFile(context, loginId)),
  );
}
