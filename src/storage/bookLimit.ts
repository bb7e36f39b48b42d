import { MAX_ANIMALS, MAX_OTHER_RECORDS, otherRecordsIn } from '@/models/bookLimits';
import { BOOK_FULL } from '@/models/failure';
import type { HistoryName } from '@/models/types';

import type { ActionContext } from './actions/action';
import type { Change } from './change';
import { HISTORY_NAMES } from './format/collections';
import { countRecords, type Tables } from './repository';

/** Refuses a change that would take the book past its limits. One that adds nothing always passes. */
export class BookLimit {
  /** So many more records fit for sure. Counting them takes too long to do at every save. */
  private room = 0;

  constructor(private readonly tables: Tables) {}

  async check({ herd, find }: ActionContext, change: Change): Promise<void> {
    // A backup has been checked already.
    if (change.replacesAll) return void (this.room = 0);
    const arriving = change.animals?.save?.filter(({ id }) => !herd.get(id)).length ?? 0;
    if (arriving > 0 && herd.animals.length + arriving > MAX_ANIMALS) throw new Error(BOOK_FULL);

    const savedIn = (name: HistoryName) => change[name]?.save?.map(({ id }) => id) ?? [];
    const saved = HISTORY_NAMES.reduce((sum, name) => sum + savedIn(name).length, 0);
    if (saved === 0 || (this.room -= saved) >= 0) return;
    for (const how of ['countAtMost', 'count'] as const) {
      // A damaged table elsewhere must not stop this save.
      const counts = await countRecords(this.tables, how).catch(() => undefined);
      this.room = MAX_OTHER_RECORDS - saved - (counts ? otherRecordsIn(counts) : 0);
      if (this.room >= 0) return;
    }
    let replaced = 0;
    for (const name of HISTORY_NAMES) replaced += (await find(name, savedIn(name))).length;
    if (replaced < saved && this.room + replaced < 0) throw new Error(BOOK_FULL);
  }
}
