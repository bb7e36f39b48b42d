import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import type { SaveBackup } from '@/hooks/useSaveBackup';

export function BackupProgress({ saving: { isBusy, report } }: { saving: SaveBackup }): ReactElement | null {
  const { backup } = useLocale().t;
  return isBusy ? <Working label={backup.making} /> : report && <Notice {...report} />;
}
