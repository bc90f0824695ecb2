import { nanoid } from 'nanoid';
import { Linking, Platform } from 'react-native';
import { CachesDirectoryPath, mkdir } from 'react-native-fs';
import Share, { Social } from 'react-native-share';
import { KontorError } from '../../domain/errors';
import { buildMailtoUrl } from '../mailtoUrl';
import type { MailDraft, SharedFile, Sharing } from '../sharing';
import { removePath, writeBytes } from './dataDirectory';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** Android reports success when the user chooses an app, which is before that app reads the file. */
export const ANDROID_RETENTION_MS = 5 * 60_000;

async function openMailtoUrl(draft: MailDraft): Promise<void> {
  try {
    await Linking.openURL(buildMailtoUrl(draft));
  } catch {
    throw new KontorError('platform.mailUnavailable', 'No app handles mailto: URLs', {
      recipient: draft.recipient,
    });
  }
}

async function openMailComposer(
  { recipient, subject, body }: MailDraft,
  url: string,
  type: string,
): Promise<void> {
  const options = { email: recipient, subject, message: body, url, type, failOnCancel: false };
  if (Platform.OS === 'android') {
    // `shareSingle` would open only Gmail. This MIME type selects all mail apps.
    await Share.open({ ...options, type: 'message/rfc822' });
    return;
  }
  try {
    await Share.shareSingle({ ...options, social: Social.Email });
  } catch {
    // The composer needs an account in Apple Mail. The share sheet cannot pass on a recipient.
    await Share.open({ ...options, message: `${recipient}\n\n${body}` });
  }
}

/** Creating the adapter deletes the copies that a terminated process has left behind. */
export function createDeviceSharing(): Sharing {
  const initialCleanup = Promise.allSettled([removePath(SHARE_DIRECTORY)]);

  async function shareTemporaryCopy<Result>(
    file: SharedFile,
    shareUrl: (url: string) => Promise<Result>,
  ): Promise<Result> {
    await initialCleanup;
    const directory = `${SHARE_DIRECTORY}/${nanoid()}`;
    const fileName = file.name.replace(/[/\\:]/g, '-');
    try {
      await mkdir(directory);
      await writeBytes(`${directory}/${fileName}`, file.content);
      return await shareUrl(`file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`);
    } finally {
      if (Platform.OS === 'android') {
        setTimeout(() => removePath(directory), ANDROID_RETENTION_MS);
      } else {
        await removePath(directory);
      }
    }
  }

  return {
    async shareFile(file) {
      const result = await shareTemporaryCopy(file, url =>
        Share.open({ url, type: file.mimeType, failOnCancel: false }),
      );
      return result.success;
    },

    openMailDraft(draft) {
      const { attachment } = draft;
      return attachment
        ? shareTemporaryCopy(attachment, url => openMailComposer(draft, url, attachment.mimeType))
        : openMailtoUrl(draft);
    },
  };
}
