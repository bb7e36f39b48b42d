import { useState, type ReactElement } from 'react';

import { DemoDialog } from '@/components/data/DemoDialog';
import { Menu } from '@/components/ui/Menu';
import { useLocale } from '@/hooks/useLocale';

export function HerdMenu({ onImport, onSettings }: { onImport(): void; onSettings(): void }): ReactElement {
  const { t } = useLocale();
  const [isOfferingDemo, setOfferingDemo] = useState(false);
  return (
    <>
      <Menu
        label={t.list.menu}
        items={[
          { icon: 'file-import-outline', label: t.csv.title, onPress: onImport },
          { icon: 'cog-outline', label: t.settings.title, onPress: onSettings },
          { icon: 'flask-outline', label: t.demo.title, onPress: () => setOfferingDemo(true) },
        ]}
      />
      {isOfferingDemo && <DemoDialog onClose={() => setOfferingDemo(false)} />}
    </>
  );
}
