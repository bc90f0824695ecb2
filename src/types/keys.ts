/** The members of a JSON Web Key, in base64url. */
export interface RsaPublicKey {
  n: string;
  e: string;
}

export interface RsaPrivateKey extends RsaPublicKey {
  d: string;
  p: string;
  q: string;
  dp: string;
  dq: string;
  qi: string;
}

/** RAH encrypts with AES and RDH with 3DES. Version 10 is for key files, 9 for chip cards. */
export interface KeyProfile {
  method: 'RAH' | 'RDH';
  version: 9 | 10;
}

export interface KeyName {
  userId: string;
  number: number;
  version: number;
}

export interface NamedKey<Key = RsaPublicKey> extends KeyName {
  key: Key;
}

export interface BankKeys {
  encryption: NamedKey;
  /** `null` at a bank that does not sign its responses. */
  signing: NamedKey | null;
}

export type KeyPurpose = keyof BankKeys;

export type UserKeys = Record<KeyPurpose, NamedKey<RsaPrivateKey>>;

export interface KeyFingerprint {
  purpose: KeyPurpose;
  /** SHA-256, in hexadecimal digits. */
  hash: string;
}

/** What a login with a key file or a chip card keeps. It contains no secret. */
export interface KeyAccess {
  profile: KeyProfile;
  bankKeys: BankKeys;
  /** Set for a chip card. `id` is in hexadecimal digits. */
  card?: { id: string; signingKeyName: KeyName };
  /** Set for a key file that Kontor created. */
  enrolment?: { signingKey: NamedKey; isSubmitted: boolean };
}
