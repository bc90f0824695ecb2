import type { AppServices } from '../../platform/appServices';
import type { DatabaseSlot } from '../../platform/databaseDriver';

type SlotServices = Pick<AppServices, 'fileStore'>;

/** This file exists while the vault's database is in the secondary slot. */
export const SLOT_FILE_NAME = 'kontor.secondary';

export async function getActiveSlot({ fileStore }: SlotServices): Promise<DatabaseSlot> {
  return (await fileStore.get(SLOT_FILE_NAME)) ? 'secondary' : 'primary';
}

export function activateSlot({ fileStore }: SlotServices, slot: DatabaseSlot): Promise<void> {
  return slot === 'secondary'
    ? fileStore.put(SLOT_FILE_NAME, Uint8Array.of(1))
    : fileStore.remove(SLOT_FILE_NAME);
}
