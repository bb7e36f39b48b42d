import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRevealed } from '@/components/ui/reveal';
import type { SaveBackup } from '@/hooks/backup/useSaveBackup';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/theme';

import { Progress } from '../ui/Progress';

export function BackupProgress({
  saving: { isBusy, running, report, shared },
}: {
  saving: SaveBackup;
}): ReactElement | null {
  const { t } = useLocale();
  const question = useRevealed(!isBusy && shared);
  if (running) return <Progress label={t.backup.making} running={running} />;
  if (!shared) return report && <Notice scrollsIntoView {...report} />;
  return (
    <View ref={question} collapsable={false} style={styles.question}>
      <Notice tone="caution" title={t.backup.wasItSent} text={t.backup.countsOnceSent(shared.name)} />
      <ButtonRow>
        <Button label={t.no} onPress={() => shared.answer(false)} />
        <Button variant="primary" label={t.backup.itWasSent} onPress={() => shared.answer(true)} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.sm } });
