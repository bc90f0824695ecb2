import type { Login } from '../../database/loginRepository';
import type { KeyAccess } from '../../types/keys';

export function getKeyAccess({ id, keyAccess, securityMethod }: Login): KeyAccess {
  if (!keyAccess) {
    throw new Error(`login ${id} with securityMethod ${securityMethod} has no keyAccess`);
  }
  return keyAccess;
}
