export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ORDERS_PER_FILE = 10_000;
export const MAX_XML_DEPTH = 64;
export const MAX_NAME_LENGTH = 70;
