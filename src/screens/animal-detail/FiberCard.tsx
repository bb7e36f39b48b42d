import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { measureLabel } from '@/i18n/labels';
import { currentDay } from '@/models/dates';
import { FIBER_MEASURES } from '@/models/enums';
import { fiberNewestFirst } from '@/selectors/history';

interface Props {
  animalId: string;
  /** Without an id, opens the form for a new record. */
  onOpen(recordId?: string): void;
}

export function FiberCard({ animalId, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { records, failure } = useRecords('fiberRecords', animalId);
  return (
    <Card title={t.history.fiber}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      {records?.length === 0 && <AppText>{t.history.noFiber}</AppText>}
      <ShortList
        items={fiberNewestFirst(records ?? [], currentDay())}
        renderItem={(record) => (
          <LinkRow icon="pencil-outline" onPress={() => onOpen(record.id)}>
            <AppText variant="strong">{format.day(record.shearDate)}</AppText>
            {FIBER_MEASURES.filter((measure) => record[measure] !== null).map((measure) => (
              <Fact
                key={measure}
                label={measureLabel(measure, 'kg', t)}
                value={format.number(record[measure])}
              />
            ))}
          </LinkRow>
        )}
      />
      <Button icon="plus" label={t.history.addFiber} onPress={() => onOpen()} />
    </Card>
  );
}
