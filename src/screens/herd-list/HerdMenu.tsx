import { useState, type ReactElement } from 'react';

import { DemoDialog } from '@/components/data/DemoDialog';
import { Menu } from '@/components/ui/Menu';
import { useLocale } from '@/hooks/useLocale';

type MenuScreen = 'Breeding' | 'Shearing' | 'Import' | 'Backup' | 'Settings';

export function HerdMenu({ onOpen }: { onOpen(screen: MenuScreen): void }): ReactElement {
  const { t } = useLocale();
  const [isOfferingDemo, setOfferingDemo] = useState(false);
  return (
    <>
      <Menu
        label={t.list.menu}
        items={[
          { icon: 'gender-male-female', label: t.mating.listTitle, onPress: () => onOpen('Breeding') },
          { icon: 'content-cut', label: t.shearing.title, onPress: () => onOpen('Shearing') },
          { icon: 'file-import-outline', label: t.csv.title, onPress: () => onOpen('Import') },
          { icon: 'content-save-outline', label: t.backup.title, onPress: () => onOpen('Backup') },
          { icon: 'cog-outline', label: t.settings.title, onPress: () => onOpen('Settings') },
          { icon: 'flask-outline', label: t.demo.title, onPress: () => setOfferingDemo(true) },
        ]}
      />
      {isOfferingDemo && <DemoDialog onClose={() => setOfferingDemo(false)} />}
    </>
  );
}
