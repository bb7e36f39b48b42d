import type { ReactElement, ReactNode } from 'react';

import { ModalPage } from '@/components/ui/ModalPage';
import { useLocale } from '@/hooks/useLocale';
import { useSireRanking } from '@/hooks/useSireRanking';
import type { RankedSire } from '@/selectors/sireRanking';

import { SireList } from './SireList';

interface Props {
  damId: string;
  /** Without it, every male is offered. */
  among?: ReadonlySet<string>;
  onPick(sire: RankedSire): void;
  onClose(): void;
  footer?: ReactNode;
}

/** The mating check's list, for choosing a sire on another screen. */
export function SirePicker({ damId, among, onPick, onClose, footer }: Props): ReactElement | null {
  const { t } = useLocale();
  const ranking = useSireRanking(damId);
  if (!ranking) return null;
  const sires = among ? ranking.sires.filter(({ animal }) => among.has(animal.id)) : ranking.sires;

  function pick(sireId: string): void {
    onClose();
    onPick(sires.find(({ animal }) => animal.id === sireId)!);
  }
  return (
    <ModalPage title={t.form.chooseParent.sire} onClose={onClose} footer={footer}>
      <SireList dam={ranking.dam} sires={sires} onChoose={pick} />
    </ModalPage>
  );
}
