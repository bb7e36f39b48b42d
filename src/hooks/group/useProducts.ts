import { useEffect, useState } from 'react';

import { useBook } from '../useBook';

/** Those of earlier treatments, the latest first. If they can't be read, she can still type one. */
export function useProducts(): readonly string[] {
  const book = useBook();
  const [products, setProducts] = useState<readonly string[]>([]);
  useEffect(() => {
    void book
      .preview(async ({ readProducts }) => ({ kind: 'read' as const, names: await readProducts() }))
      .then((outcome) => outcome.kind === 'read' && setProducts(outcome.names));
  }, [book]);
  return products;
}
