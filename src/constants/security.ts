export const MIN_PASSWORD_LENGTH = 8;
export const PBKDF2_ITERATION_COUNT = 200_000;
export const SALT_BYTE_COUNT = 16;
export const KEY_BYTE_COUNT = 32;
