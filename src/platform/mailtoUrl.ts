import type { MailDraft } from './sharing';

/** A `mailto:` URL cannot carry the draft's attachment. */
export function buildMailtoUrl({ recipient, subject, body }: MailDraft): string {
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
