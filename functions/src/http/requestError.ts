const HTTP_STATUS_BY_CODE = {
  invalidRequest: 400,
  entitlementRefused: 402,
  addressNotAllowed: 403,
  consentExpired: 403,
  historyUnavailable: 403,
  notFound: 404,
  methodNotAllowed: 405,
  requestTooLarge: 413,
  invalidReceipt: 422,
  accessExceeded: 429,
  bankRefused: 502,
  bankUnreachable: 502,
  storeUnavailable: 503,
  bankTimeout: 504,
};

export type RequestErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

/** `message` is returned to the caller and must not contain a token or any bank data. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly httpStatus: number;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.httpStatus = HTTP_STATUS_BY_CODE[code];
  }
}
