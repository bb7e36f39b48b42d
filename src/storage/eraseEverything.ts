import { DATA_PLACES, type DataPlace } from '@/models/enums';

import type { Device, Erasable } from './device';
import type { HerdBook } from './herdBook';
import { TABLE_NAMES } from './repository';
import { settingsEntry } from './settingsEntry';

/** `left` is empty when the data is gone but the marker, which would delete new data at the next start, is not. */
export type EraseResult = { kind: 'done' } | { kind: 'unfinished'; left: DataPlace[] };

function succeeds(step: () => Promise<unknown>): Promise<boolean> {
  return Promise.resolve()
    .then(step)
    .then(
      () => true,
      () => false,
    );
}

/** What can't be checked counts as still there. */
function remains(place: Erasable): Promise<boolean> {
  return place.exists().catch(() => true);
}

/**
 * Deletes all data. No failed step stops the later ones: success is judged only by looking at what is left.
 * `book` is absent when the database could not be opened or an earlier attempt was cut short.
 */
export async function eraseEverything(device: Device, book?: HerdBook): Promise<EraseResult> {
  const { eraseMarker } = device;
  const places: Record<DataPlace, Erasable> = {
    records: device.database,
    setAside: device.setAside,
    safetyCopies: device.safetyCopies,
    settings: settingsEntry(device.keyValues),
    files: device.files,
  };
  const stopped = book?.stop();

  // On a full disk the marker may fit only once something is gone, so it is tried before every step.
  let isMarked = false;
  async function step(work: () => Promise<unknown>): Promise<void> {
    isMarked ||= await succeeds(() => eraseMarker.create());
    await succeeds(work);
  }

  await step(() => places.files.destroy());
  const repository = await stopped;
  if (repository) {
    await step(() =>
      repository.transaction(async () => {
        for (const name of TABLE_NAMES) await repository[name].clear();
      }),
    );
    await step(() => repository.close());
  }
  // Unlike VACUUM, deleting the files needs no free space and works on a damaged database.
  await step(() => places.records.destroy());
  await step(() => places.setAside.destroy());
  await step(() => places.safetyCopies.destroy());
  await step(() => places.settings.destroy());

  const left: DataPlace[] = [];
  for (const place of DATA_PLACES) if (await remains(places[place])) left.push(place);
  if (left.length > 0) return { kind: 'unfinished', left };
  await succeeds(() => eraseMarker.destroy());
  return (await remains(eraseMarker)) ? { kind: 'unfinished', left } : { kind: 'done' };
}
