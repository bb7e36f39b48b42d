import type { ReactElement, ReactNode } from 'react';

import { ModalPage } from '@/components/ui/ModalPage';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';
import type { RankedSire } from '@/selectors/sireRanking';

import { SireList } from './SireList';

interface Props {
  dam: Animal;
  among?: ReadonlySet<string>;
  onPick(sire: RankedSire): void;
  onClose(): void;
  footer?: ReactNode;
}

/** The mating check's list, for choosing a sire on another screen. */
export function SirePicker({ dam, among, onPick, onClose, footer }: Props): ReactElement {
  const { t } = useLocale();

  function pick(sire: RankedSire): void {
    onClose();
    onPick(sire);
  }
  return (
    <ModalPage title={t.mating.chooseSire} onClose={onClose} footer={footer}>
      <SireList dam={dam} among={among} onChoose={pick} />
    </ModalPage>
  );
}
