import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';

const SHEET_OPENING_MS = 500;

/** Focuses the field `name` once the sheet has opened, so that the keyboard does not displace it. */
export function useDelayedFocus<Values extends FieldValues>(
  setFocus: UseFormSetFocus<Values>,
  name: FieldPath<Values> | null,
): void {
  useEffect(() => {
    const timer = setTimeout(() => name !== null && setFocus(name), SHEET_OPENING_MS);
    return () => clearTimeout(timer);
  }, [name, setFocus]);
}
