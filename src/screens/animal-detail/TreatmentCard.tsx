import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { currentDay } from '@/models/dates';
import { datedNewestFirst } from '@/selectors/history';

import { FutureMark } from './FutureMark';

/** Shown once the animal has had one. */
export function TreatmentCard({
  animalId,
  onOpen,
}: {
  animalId: string;
  onOpen(recordId: string): void;
}): ReactElement | null {
  const locale = useLocale();
  const { t, format } = locale;
  const today = currentDay();
  const { records = [], failure } = useRecords('treatments', animalId);
  if (records.length === 0 && !failure) return null;
  return (
    <Card title={t.history.treatments}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      <ShortList
        items={datedNewestFirst(records, today)}
        atFirst={3}
        renderItem={({ id, date, product, note }) => (
          <LinkRow icon="pencil-outline" onPress={() => onOpen(id)}>
            <AppText variant="strong">{product}</AppText>
            <AppText variant="small">{[format.day(date), note].filter(Boolean).join(' · ')}</AppText>
            <FutureMark date={date} />
          </LinkRow>
        )}
      />
    </Card>
  );
}
