import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { useHistory } from '@/hooks/useHistory';
import { useLocale } from '@/hooks/useLocale';
import { FIBER_MEASURES } from '@/models/enums';
import { conditionNewestFirst, fiberNewestFirst } from '@/selectors/history';

interface Props {
  animalId: string;
  /** Without a record's id, opens the form for a new one. */
  onOpen(form: 'ConditionForm' | 'FiberForm', recordId?: string): void;
}

export function HistoryCards({ animalId, onOpen }: Props): ReactElement | null {
  const { t, format } = useLocale();
  const history = useHistory(animalId);
  if (history === 'loading') return null;
  if (history === 'failed') return <Notice tone="error" text={t.history.unreadable} />;
  const entries = conditionNewestFirst(history);
  const records = fiberNewestFirst(history);
  const [latest] = entries;
  return (
    <>
      <Card title={t.history.condition}>
        {latest ? (
          <Fact
            label={t.history.latest}
            value={t.history.scoreOn(format.number(latest.score), format.day(latest.date))}
          />
        ) : (
          <AppText>{t.history.noCondition}</AppText>
        )}
        {entries.map(({ id, date, score }) => (
          <LinkRow key={id} icon="pencil-outline" onPress={() => onOpen('ConditionForm', id)}>
            <Fact label={format.day(date)} value={format.number(score)} />
          </LinkRow>
        ))}
        <Button icon="plus" label={t.history.addCondition} onPress={() => onOpen('ConditionForm')} />
      </Card>
      <Card title={t.history.fiber}>
        {records.length === 0 && <AppText>{t.history.noFiber}</AppText>}
        {records.map((record) => (
          <LinkRow key={record.id} icon="pencil-outline" onPress={() => onOpen('FiberForm', record.id)}>
            <AppText variant="strong">{format.day(record.shearDate)}</AppText>
            {FIBER_MEASURES.map((measure) =>
              record[measure] === null ? null : (
                <Fact key={measure} label={t.measure[measure]} value={format.number(record[measure])} />
              ),
            )}
          </LinkRow>
        ))}
        <Button icon="plus" label={t.history.addFiber} onPress={() => onOpen('FiberForm')} />
      </Card>
    </>
  );
}
