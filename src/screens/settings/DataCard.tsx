import { useState, type ReactElement } from 'react';

import { Action } from '@/components/Actions';
import { Card } from '@/components/Card';
import { DeleteAllAction } from '@/components/DeleteAllAction';
import { DemoPrompt } from '@/components/DemoPrompt';
import { Words } from '@/components/Words';
import { useDemoData } from '@/hooks/useDemoData';
import { useLocale } from '@/hooks/useLocale';

export function DataCard(): ReactElement {
  const { t } = useLocale();
  const { isLoaded } = useDemoData();
  const [isAsking, setAsking] = useState(false);
  return (
    <Card title={t.settings.yourData}>
      <Words>{t.settings.onlyCopy}</Words>
      <Action
        icon="flask-off-outline"
        label={t.demo.remove}
        onPress={() => setAsking(true)}
        disabled={!isLoaded}
      />
      <DeleteAllAction />
      {isAsking && <DemoPrompt onClose={() => setAsking(false)} />}
    </Card>
  );
}
