import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { useWaitingUpdate } from '@/hooks/useWaitingUpdate';

export function UpdateOffer(): ReactElement | null {
  const { t } = useLocale();
  const install = useWaitingUpdate();
  return install ? <Button icon="refresh" label={t.list.update} onPress={install} /> : null;
}
