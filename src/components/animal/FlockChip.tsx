import { useState, type ReactElement } from 'react';

import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { ShortList } from '../ui/ShortList';

/** Narrows a list to one flock. A book without flocks has no such chip. */
export function FlockChip({
  flock,
  onChange,
}: {
  flock: string | null;
  onChange(flock: string | null): void;
}): ReactElement | null {
  const { t } = useLocale();
  const { flocks } = useHerd();
  const [isChoosing, setChoosing] = useState(false);
  if (flock !== null) return <Chip role="checkbox" isSelected label={flock} onPress={() => onChange(null)} />;
  if (flocks.length === 0) return null;

  function choose(chosen: string): void {
    setChoosing(false);
    onChange(chosen);
  }
  return (
    <>
      <Chip role="button" icon="menu-down" label={t.field.flock} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Dialog title={t.field.flock} onDismiss={() => setChoosing(false)}>
          <ShortList
            items={flocks.map((id) => ({ id }))}
            atFirst={25}
            renderItem={({ id }) => <Button label={id} onPress={() => choose(id)} />}
          />
        </Dialog>
      )}
    </>
  );
}
