import { transliteratePurpose } from './sepaText';

/** Joins `parts`, which may be the user's text, to a name that every file system accepts. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const safeParts = parts.flatMap(
    part =>
      transliteratePurpose(part)
        .match(/[A-Za-z0-9]+/g)
        ?.join('-') ?? [],
  );
  return `${safeParts.join('_')}.${extension}`;
}
