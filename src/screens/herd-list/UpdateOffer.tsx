import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWaitingUpdate } from '@/hooks/herd-list/useWaitingUpdate';
import { useLocale } from '@/hooks/useLocale';

export function UpdateOffer(): ReactElement | null {
  const { t } = useLocale();
  const install = useWaitingUpdate();
  return install ? <Button icon="refresh" label={t.list.update} onPress={install} /> : null;
}
