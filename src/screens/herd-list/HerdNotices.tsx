import type { ReactElement } from 'react';

import { ClockNotice } from '@/components/data/ClockNotice';
import { Notice } from '@/components/ui/Notice';
import type { HerdList } from '@/hooks/herd-list/useHerdList';
import { useLocale } from '@/hooks/useLocale';

import { UpdateOffer } from './UpdateOffer';

export function HerdNotices({
  list: { arrival, damagedRecords, hasDamagedSettings },
}: {
  list: HerdList;
}): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {arrival === 'erased' && <Notice tone="good" title={t.erase.done} text={t.erase.doneText} />}
      {arrival && arrival !== 'erased' && <Notice tone="good" text={t.backup[arrival]} />}
      {damagedRecords > 0 && <Notice tone="caution" text={t.errors.damagedRecords(damagedRecords)} />}
      <ClockNotice />
      {hasDamagedSettings && <Notice tone="caution" text={t.errors.damagedSettings} />}
      <UpdateOffer />
    </>
  );
}
