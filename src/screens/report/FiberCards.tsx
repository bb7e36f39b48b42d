import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Working } from '@/components/ui/Working';
import { YearPlot } from '@/components/ui/YearPlot';
import { clipLines } from '@/documents/report/reportLines';
import type { ShownReport } from '@/hooks/report/useHerdReport';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import type { Messages } from '@/i18n/en';
import type { Trend } from '@/selectors/report/trends';

import { NumberRows, type OpenAnimals } from './NumberRow';

function TrendPlot({
  name,
  points,
}: {
  name: keyof Messages['report']['trend'];
  points: Trend | undefined;
}): ReactElement {
  const { report } = useLocale().t;
  const { title, key, empty } = report.trend[name];
  return (
    <>
      <AppText variant="strong">{title}</AppText>
      {points?.length ? <YearPlot title={title} points={points} /> : null}
      {points ? (
        <AppText variant="small">{points.length > 0 ? key : empty}</AppText>
      ) : (
        <Working label={report.working} />
      )}
    </>
  );
}

export function FiberCards({
  report: { clip, firstFleeces, inherited },
  onOpen,
}: {
  report: ShownReport;
  onOpen: OpenAnimals;
}): ReactElement {
  const locale = useLocale();
  const { report } = locale.t;
  const { fleeceUnit } = useSettings();
  return (
    <>
      <Card title={report.trends}>
        <TrendPlot name="inherited" points={inherited} />
        <TrendPlot name="firstFleeces" points={firstFleeces} />
      </Card>
      <Card title={report.clip}>
        {!clip && <Working label={report.working} />}
        {clip?.animals.length === 0 && <AppText>{report.noClip}</AppText>}
        {clip && <NumberRows lines={clipLines(clip, fleeceUnit, locale)} onOpen={onOpen} />}
      </Card>
    </>
  );
}
