import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupProgress } from '@/components/data/BackupProgress';
import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { useSaveBackup } from '@/hooks/backup/useSaveBackup';
import { useBackupReminder } from '@/hooks/herd-list/useBackupReminder';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { palette, radius, size, space } from '@/theme';

export const BackupReminder = memo(function BackupReminder(): ReactElement | null {
  const { backup } = useLocale().t;
  const toast = useToast();
  const { isDue, changes, putOff } = useBackupReminder();
  const saving = useSaveBackup(({ text }) => toast(text));
  const { isBusy, share } = saving;
  if (!isDue) return null;
  if (saving.shared ?? isBusy) return <BackupProgress saving={saving} />;
  return (
    <View style={styles.reminder}>
      <AppText variant="small" color={palette.text} style={styles.text}>
        {backup.reminder(changes)}
      </AppText>
      <TextButton label={backup.save} onPress={share} />
      <IconButton icon="close" label={backup.later} onPress={putOff} />
    </View>
  );
});

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.muted,
  },
  text: {
    flexGrow: 1,
    flexBasis: size.halfButton + space.xl,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
});
