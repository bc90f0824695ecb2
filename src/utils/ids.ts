import { nanoid } from 'nanoid';

// 60 random bits suffice for one user's rows, and short IDs keep the transaction indexes small.
const ID_LENGTH = 10;

export function generateId(): string {
  return nanoid(ID_LENGTH);
}
