import type { ReactElement } from 'react';

import { Card, EmptyCard, Fact } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { currentDay } from '@/models/dates';
import { datedNewestFirst } from '@/selectors/history';

import { FutureMark } from './FutureMark';

interface Props {
  animalId: string;
  onOpen(recordId: string): void;
}

export function ConditionCard({ animalId, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = currentDay();
  const { records, failure } = useRecords('conditionEntries', animalId);
  const entries = datedNewestFirst(records ?? [], today);
  const [latest] = entries;
  if (records?.length === 0) return <EmptyCard title={t.history.condition} />;
  return (
    <Card title={t.history.condition}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      {latest && (
        <Fact
          label={t.history.latest}
          value={t.history.scoreOn(format.number(latest.score), format.day(latest.date))}
        />
      )}
      <ShortList
        items={entries}
        atFirst={2}
        renderItem={({ id, date, score }) => (
          <LinkRow icon="pencil-outline" onPress={() => onOpen(id)}>
            <Fact label={format.day(date)} value={format.number(score)} />
            <FutureMark date={date} />
          </LinkRow>
        )}
      />
    </Card>
  );
}
