const HTTP_STATUS_BY_CODE = {
  invalidRequest: 400,
  addressNotAllowed: 403,
  methodNotAllowed: 405,
  requestTooLarge: 413,
  bankUnreachable: 502,
  bankTimeout: 504,
};

export type RelayErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

/** `message` is returned to the caller and must not contain any part of a FinTS message. */
export class RelayError extends Error {
  readonly code: RelayErrorCode;
  readonly httpStatus: number;

  constructor(code: RelayErrorCode, message: string) {
    super(message);
    this.name = 'RelayError';
    this.code = code;
    this.httpStatus = HTTP_STATUS_BY_CODE[code];
  }
}
