import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import type { BookSummary, Restore, RestorePreview } from '@/hooks/useRestore';
import { describeDamage } from '@/i18n/backupNotes';
import { describeCounts } from '@/i18n/recordCounts';
import { palette, radius, size, space } from '@/theme';

import { LastUndoNotice } from './LastUndoNotice';

function Summary({
  title,
  when,
  farmName,
  counts,
}: BookSummary & { title: string; when: string | null }): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.summary}>
      <AppText variant="label" color={palette.action}>
        {title}
      </AppText>
      {farmName && <AppText variant="strong">{farmName}</AppText>}
      {when && <AppText variant="small">{when}</AppText>}
      {counts &&
        describeCounts(counts, t).map((line) => (
          <AppText key={line} variant="small" color={palette.text}>
            {line}
          </AppText>
        ))}
    </View>
  );
}

export function RestoreDialog({
  preview,
  restore,
}: {
  preview: RestorePreview;
  restore: Restore;
}): ReactElement {
  const { t, format } = useLocale();
  const { backup } = t;
  const { phone } = preview;
  const phoneCounts = useRecordCounts();
  return (
    <Dialog
      title={backup.restoreTitle}
      onDismiss={restore.cancel}
      actions={
        <Button
          variant={phone?.hasNewerChanges ? 'destructive' : 'primary'}
          label={backup.confirm}
          onPress={restore.confirm}
          disabled={restore.isBusy}
        />
      }
    >
      <View style={styles.summaries}>
        <Summary {...preview} title={backup.inFile} when={format.moment(preview.madeAt)} />
        {phone && (
          <Summary
            title={backup.onPhone}
            farmName={phone.farmName}
            when={phone.lastChangeAt && format.moment(phone.lastChangeAt)}
            counts={phoneCounts}
          />
        )}
      </View>
      {phone?.hasNewerChanges && <Notice tone="caution" text={backup.newerChanges} />}
      {phone && <LastUndoNotice />}
      {describeDamage(preview, t).map((note) => (
        <Notice key={note} tone="caution" text={note} />
      ))}
      <AppText>{phone ? backup.replaces : backup.replacesDamaged}</AppText>
      {restore.isBusy && <Working label={backup.restoring} />}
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
