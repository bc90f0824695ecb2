import bankOrigins from '../bankOrigins.generated.json';
import { RequestError } from '../http/requestError';

/** Returns the directory's origins and those in the comma-separated `additionalOrigins`. */
export function listAllowedOrigins(additionalOrigins = ''): string[] {
  const origins = additionalOrigins
    .split(',')
    .map(origin => origin.trim())
    .filter(Boolean);
  for (const origin of origins) {
    if (!URL.canParse(origin) || new URL(origin).origin !== origin) {
      throw new TypeError(
        `ADDITIONAL_BANK_ORIGINS must list origins such as https://fints.bank.example, received ${origin}`,
      );
    }
  }
  return [...bankOrigins, ...origins];
}

/** Returns `address` as a URL if its scheme, host and port equal those of an allowed origin. */
export function parseBankAddress(address: string, allowedOrigins: readonly string[]): URL {
  const url = URL.canParse(address) ? new URL(address) : null;
  // `url.origin` alone would accept credentials and the inner origin of a `blob:` URL.
  if (!url || !allowedOrigins.includes(url.origin) || !url.href.startsWith(`${url.origin}/`)) {
    throw new RequestError('addressNotAllowed', 'url does not have an allowed bank origin');
  }
  return url;
}
