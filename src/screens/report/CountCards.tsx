import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { rowLabel, type ReportLine } from '@/documents/report/reportLines';
import { useLocale } from '@/hooks/useLocale';
import type { Messages } from '@/i18n/en';
import type { Shortlist } from '@/models/shortlists';
import type { Animal } from '@/models/types';
import {
  COUNT_ROWS,
  isEmpty,
  MOVEMENT_SIGNS,
  MOVEMENTS,
  type CountRow,
  type HerdCount,
  type Movement,
  type Movements,
} from '@/selectors/report/count';
import { palette } from '@/theme';

import { NumberRow, NumberRows, type OpenAnimals } from './NumberRow';

interface Props {
  count: HerdCount;
  onOpen: OpenAnimals;
  onMend(shortlist: Shortlist, animals: readonly Animal[]): void;
}

/** Changes of category cancel out in the total. */
const OF_TOTAL = MOVEMENTS.filter((movement) => movement !== 'movedIn' && movement !== 'movedOut');

function linesOf(
  movements: Movements,
  shown: readonly Movement[],
  t: Messages,
  partOf?: string,
): ReportLine[] {
  return shown.map((movement) => {
    const animals = movements[movement];
    const sign = animals.length > 0 ? MOVEMENT_SIGNS[movement] : '';
    return { label: t.report.movement[movement], value: `${sign}${animals.length}`, animals, partOf };
  });
}

/** Nine columns don't fit a phone, so each category opens to a sum of its own. */
export function CountCards({ count, onOpen, onMend }: Props): ReactElement {
  const { t } = useLocale();
  const { report } = t;
  const { rows, total, leftUndated, bornWithNoDam } = count;
  const [opened, setOpened] = useState<CountRow | null>(null);
  const mend = (shortlist: keyof typeof report.mend, text: string, animals: readonly Animal[]) =>
    animals.length > 0 && (
      <LinkRow onPress={() => onMend(shortlist, animals)}>
        <AppText variant="small">{text}</AppText>
        <AppText variant="label" color={palette.action}>
          {report.mend[shortlist]}
        </AppText>
      </LinkRow>
    );

  function category(row: CountRow): ReactElement {
    const own = rows[row];
    const label = rowLabel(row, t);
    const shown = MOVEMENTS.filter((movement) => own[movement].length > 0 || !MOVEMENT_SIGNS[movement]);
    return (
      <View key={row}>
        <NumberRow
          label={label}
          value={report.fromTo(own.opening.length, own.closing.length)}
          note={own.born.length > 0 ? `${report.movement.born}: ${own.born.length}` : undefined}
          icon={opened === row ? 'chevron-up' : 'chevron-down'}
          onPress={() => setOpened(opened === row ? null : row)}
        />
        {opened === row && <NumberRows lines={linesOf(own, shown, t, label)} onOpen={onOpen} />}
      </View>
    );
  }

  return (
    <>
      <Card title={report.count}>
        {isEmpty(total) ? (
          <AppText>{report.noAnimals}</AppText>
        ) : (
          <NumberRows lines={linesOf(total, OF_TOTAL, t)} onOpen={onOpen} />
        )}
        {count.bornInNoMonth > 0 && (
          <AppText variant="small">{report.bornInNoMonth(count.bornInNoMonth)}</AppText>
        )}
        {mend('leftUndated', report.leftUndated(leftUndated.length), leftUndated)}
        {mend('noDam', report.bornWithNoDam(bornWithNoDam.length), bornWithNoDam)}
      </Card>
      {!isEmpty(total) && (
        <Card title={report.byCategory}>
          <View>{COUNT_ROWS.filter((row) => !isEmpty(rows[row])).map(category)}</View>
        </Card>
      )}
    </>
  );
}
