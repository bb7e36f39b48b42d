import { useState, type ReactElement } from 'react';

import { DeleteAllButton } from '@/components/data/DeleteAllButton';
import { DemoDialog } from '@/components/data/DemoDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useDemoData } from '@/hooks/settings/useDemoData';
import { useLocale } from '@/hooks/useLocale';

export function DataCard(): ReactElement {
  const { t } = useLocale();
  const { isLoaded } = useDemoData();
  const [isAsking, setAsking] = useState(false);
  return (
    <Card title={t.settings.yourData}>
      <AppText>{t.settings.onlyCopy}</AppText>
      <Button
        icon="flask-off-outline"
        label={t.demo.remove}
        onPress={() => setAsking(true)}
        disabled={!isLoaded}
      />
      <DeleteAllButton />
      {isAsking && <DemoDialog onClose={() => setAsking(false)} />}
    </Card>
  );
}
