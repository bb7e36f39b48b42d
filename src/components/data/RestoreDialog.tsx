import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { BookSummary, Restore, RestorePreview, RestoreSource } from '@/hooks/backup/useRestore';
import { useLocale } from '@/hooks/useLocale';
import { describeDamage, describeLacking, nameLacking } from '@/i18n/backupNotes';
import { describeCounts } from '@/i18n/recordCounts';
import { palette, radius, size, space } from '@/theme';

import { Progress } from '../ui/Progress';

function Summary({ title, when, farmName, counts }: BookSummary & { title: string }): ReactElement {
  const { t, format } = useLocale();
  return (
    <View style={styles.summary}>
      <AppText variant="label" color={palette.action}>
        {title}
      </AppText>
      {farmName && <AppText variant="strong">{farmName}</AppText>}
      {when && <AppText variant="small">{format.moment(when)}</AppText>}
      {(counts.animals > 0 ? describeCounts(counts, t) : [t.records.animals(0)]).map((line) => (
        <AppText key={line} variant="small" color={palette.text}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

interface Props {
  source: RestoreSource;
  preview: RestorePreview;
  restore: Restore;
}

/** What would go comes first, where a small screen shows it. */
export function RestoreDialog({ source, preview, restore }: Props): ReactElement {
  const { t } = useLocale();
  const { backup } = t;
  const { phone } = preview;
  const words = backup.from[source];
  const lacking = describeLacking(phone?.lacking, source, t);
  const onlyInCopy = describeLacking(phone?.onlyInCopy, 'onlyInCopy', t);
  const warning = [onlyInCopy && `${onlyInCopy} ${backup.copyGoes}`, lacking].filter(Boolean).join('\n');
  const names = nameLacking(phone?.onlyInCopy, phone?.lacking);
  return (
    <Dialog
      title={words.title}
      onDismiss={restore.cancel}
      footer={
        restore.running && <Progress label={backup.restoring} running={restore.running} hasCancel={false} />
      }
      actions={
        <Button
          variant={warning ? 'destructive' : 'primary'}
          label={words.confirm}
          onPress={restore.confirm}
          disabled={restore.running !== null}
        />
      }
    >
      {warning !== '' && <Notice tone="caution" text={warning} />}
      {names !== '' && <AppText variant="small">{names}</AppText>}
      <View style={styles.summaries}>
        <Summary {...preview} title={words.holds} />
        {phone && <Summary {...phone} title={backup.onPhone} />}
      </View>
      {describeDamage(preview, t).map((note) => (
        <Notice key={note} tone="caution" text={note} />
      ))}
      <AppText>{phone ? backup.replaces(phone.isKept) : backup.replacesDamaged}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summaries: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  summary: {
    flexGrow: 1,
    flexBasis: size.halfButton,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.card,
  },
});
