import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupProgress } from '@/components/data/BackupProgress';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useBackupReminder } from '@/hooks/useBackupReminder';
import { useLocale } from '@/hooks/useLocale';
import { useSaveBackup } from '@/hooks/useSaveBackup';
import { useToast } from '@/hooks/useToast';
import { palette, radius, space } from '@/theme';

export const BackupReminder = memo(function BackupReminder(): ReactElement | null {
  const { backup } = useLocale().t;
  const toast = useToast();
  const { isDue, changes, putOff } = useBackupReminder();
  const saving = useSaveBackup(({ text }) => toast(text));
  const { isBusy, share } = saving;
  if (!isDue) return null;
  if (saving.shared) return <BackupProgress saving={saving} />;
  return (
    <View style={styles.reminder}>
      <AppText variant="small" color={palette.text}>
        {isBusy ? backup.making : backup.reminder(changes)}
      </AppText>
      <ButtonRow>
        <Button label={backup.later} onPress={putOff} />
        <Button label={backup.save} onPress={share} disabled={isBusy} />
      </ButtonRow>
    </View>
  );
});

const styles = StyleSheet.create({
  reminder: { gap: space.xs, padding: space.sm, borderRadius: radius.field, backgroundColor: palette.muted },
});
