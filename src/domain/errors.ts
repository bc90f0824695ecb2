import type { ENGLISH_RESOURCES } from '../i18n/locales/en';

type Resources = typeof ENGLISH_RESOURCES;

/**
 * `<namespace>.<key>` of an entry in the `errors` object of a locale file.
 * Deriving the type from the locale files guarantees a translated sentence for every code.
 */
export type ErrorCode = {
  [Namespace in keyof Resources]: `${Namespace}.${keyof Resources[Namespace]['errors'] & string}`;
}[keyof Resources];

/** Values for the placeholders of the translated sentence. They are displayed, never logged. */
export type ErrorParameters = Record<string, string | number>;

/** The serialisable form of a failure, for Redux state and form fields. */
export interface ErrorDescriptor {
  code: ErrorCode;
  parameters: ErrorParameters;
}

/** An expected failure. `message` must not contain a PIN, TAN, password, key, IBAN or purpose. */
export class KontorError extends Error implements ErrorDescriptor {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.name = 'KontorError';
    this.code = code;
    this.parameters = parameters;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(describeError(error).code);
}

function isErrorDescriptor(value: unknown): value is ErrorDescriptor {
  return typeof value === 'object' && value !== null && 'code' in value && 'parameters' in value;
}

/** Returns the code and parameters of `error`, or `common.unexpected` for a foreign error. */
export function describeError(error: unknown): ErrorDescriptor {
  return isErrorDescriptor(error)
    ? { code: error.code, parameters: error.parameters }
    : { code: 'common.unexpected', parameters: {} };
}
