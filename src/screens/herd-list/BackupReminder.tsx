import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const { isBusy, share } = useSaveBackup(({ text }) => toast(text));
  if (!isDue) return null;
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
