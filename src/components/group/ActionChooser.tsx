import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { GroupAction } from '@/models/enums';
import type { Animal } from '@/models/types';

import { GroupDialog } from './GroupDialog';
import { Dialog } from '../ui/Dialog';
import type { IconName } from '../ui/Icon';
import { MenuRow } from '../ui/Menu';

const ICONS: Record<GroupAction, IconName> = {
  treat: 'needle',
  move: 'swap-horizontal',
  mate: 'gender-male-female',
  pregnant: 'check-circle-outline',
  empty: 'circle-outline',
  sell: 'cash',
  die: 'grave-stone',
  cull: 'minus-circle-outline',
};

interface Props {
  title: string;
  animals: readonly Animal[];
  actions: readonly GroupAction[];
  /** Offered after the actions. */
  onPrint?(): void;
  onClose(): void;
  onSaved(): void;
  onUndone?(): void;
}

/** The actions for one animal or for many, and then the chosen one's dialog. */
export function ActionChooser({ title, animals, actions, onPrint, ...endings }: Props): ReactElement {
  const { group } = useLocale().t;
  const [action, setAction] = useState<GroupAction | null>(null);
  if (action) return <GroupDialog action={action} animals={animals} {...endings} />;
  return (
    <Dialog title={title} onDismiss={endings.onClose}>
      <View role="menu">
        {actions.map((each) => (
          <MenuRow key={each} icon={ICONS[each]} label={group.action[each]} onPress={() => setAction(each)} />
        ))}
        {onPrint && <MenuRow icon="printer-outline" label={group.printList} onPress={onPrint} />}
      </View>
    </Dialog>
  );
}
