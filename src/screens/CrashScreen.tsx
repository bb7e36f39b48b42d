import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { useLocale } from '@/hooks/useLocale';

export function CrashScreen({ onBack }: { onBack(): void }): ReactElement {
  const { errors } = useLocale().t;
  return (
    <MessagePage title={errors.crashTitle} text={errors.crashText}>
      <Button variant="primary" label={errors.backToHerd} onPress={onBack} />
    </MessagePage>
  );
}
