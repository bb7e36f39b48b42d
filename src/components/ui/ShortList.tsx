import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';

const AT_A_TIME = 25;

interface Props<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  atFirst?: number;
}

/** The first few of a card's items, and more on request, since a card draws all that it holds. */
export function ShortList<Item extends { id: string }>({
  items,
  renderItem,
  atFirst = 5,
}: Props<Item>): ReactElement {
  const { t } = useLocale();
  const [count, setCount] = useState(atFirst);
  return (
    <>
      {items.slice(0, count).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > count && (
        <Button label={t.action.showMore(items.length - count)} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </>
  );
}
