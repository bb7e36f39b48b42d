import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { Working } from '@/components/ui/Working';
import { rateLines } from '@/documents/report/reportLines';
import { useHerdReport } from '@/hooks/report/useHerdReport';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { latestDayOf } from '@/models/birthDates';
import { DECIDING_LISTS } from '@/models/shortlists';
import type { Animal } from '@/models/types';

import { CountCards } from './report/CountCards';
import { FiberCards } from './report/FiberCards';
import { NumberRows, type OpenAnimals } from './report/NumberRow';
import { PeriodChooser } from './report/PeriodChooser';
import type { ScreenProps } from './screenProps';

export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const herd = useHerd();
  const report = useHerdReport();
  const { period, today, count, conceptions, failure } = report;
  const idsOf = (animals: readonly Animal[]) => animals.map(({ id }) => id);
  const open: OpenAnimals = (label, animals) =>
    navigation.push('HerdList', { title: `${label} · ${format.birth(period)}`, animalIds: idsOf(animals) });
  const rates = count ? rateLines(count, conceptions, today, locale) : [];

  return (
    <Page
      title={t.report.title}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="primary"
          icon="file-pdf-box"
          label={report.isBusy ? t.report.working : t.detail.exportPdf}
          onPress={report.exportPdf}
          disabled={report.isBusy}
        />
      }
    >
      <PeriodChooser report={report} />
      <PageScrollView>
        {latestDayOf(period) > today && (
          <AppText variant="small">{t.report.soFar(format.day(today))}</AppText>
        )}
        {herd.counted !== herd && <Notice tone="muted" text={t.plan.withoutDemo} />}
        {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
        {count ? (
          <CountCards
            count={count}
            onOpen={open}
            onMend={(shortlist, animals) =>
              navigation.push('HerdList', { shortlist, animalIds: idsOf(animals) })
            }
          />
        ) : (
          <Working label={t.report.working} />
        )}
        <Card title={t.field.shortlist}>
          {DECIDING_LISTS.map((shortlist) => (
            <LinkRow key={shortlist} onPress={() => navigation.push('HerdList', { shortlist })}>
              <AppText variant="strong">{t.report.shortlist[shortlist]}</AppText>
            </LinkRow>
          ))}
        </Card>
        {rates.length > 0 && (
          <Card title={t.report.rates}>
            <NumberRows lines={rates} onOpen={open} />
            {conceptions?.of === 0 && <AppText variant="small">{t.report.noMatings}</AppText>}
          </Card>
        )}
        {!failure && <FiberCards report={report} onOpen={open} />}
      </PageScrollView>
    </Page>
  );
}
