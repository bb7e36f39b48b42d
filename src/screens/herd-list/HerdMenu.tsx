import { useState, type ReactElement } from 'react';

import { DemoDialog } from '@/components/data/DemoDialog';
import { StoredUndoDialog } from '@/components/data/StoredUndo';
import { Menu } from '@/components/ui/Menu';
import { useStoredUndo } from '@/hooks/undo/useStoredUndo';
import { useLocale } from '@/hooks/useLocale';

type MenuScreen = 'Breeding' | 'Shearing' | 'Report' | 'Import' | 'Backup' | 'Settings';

export function HerdMenu({ onOpen }: { onOpen(screen: MenuScreen): void }): ReactElement {
  const { t } = useLocale();
  const [isOfferingDemo, setOfferingDemo] = useState(false);
  const undo = useStoredUndo();
  return (
    <>
      <Menu
        label={t.list.menu}
        items={[
          { icon: 'gender-male-female', label: t.mating.listTitle, onPress: () => onOpen('Breeding') },
          { icon: 'content-cut', label: t.shearing.title, onPress: () => onOpen('Shearing') },
          { icon: 'chart-line', label: t.report.title, onPress: () => onOpen('Report') },
          { icon: 'file-import-outline', label: t.csv.title, onPress: () => onOpen('Import') },
          { icon: 'content-save-outline', label: t.backup.title, onPress: () => onOpen('Backup') },
          { icon: 'cog-outline', label: t.settings.title, onPress: () => onOpen('Settings') },
          { icon: 'flask-outline', label: t.demo.title, onPress: () => setOfferingDemo(true) },
          ...(undo.latest ? [{ icon: 'undo', label: undo.latest.label, onPress: undo.open } as const] : []),
        ]}
      />
      {isOfferingDemo && <DemoDialog onClose={() => setOfferingDemo(false)} />}
      <StoredUndoDialog undo={undo} />
    </>
  );
}
