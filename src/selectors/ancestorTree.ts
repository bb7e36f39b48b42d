import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { Herd } from '@/models/herd';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';

export interface TreeNode {
  /** Undefined for an unknown parent. */
  animal: Animal | undefined;
  /** Null for the animal whose tree it is. */
  role: ParentRole | null;
  isRepeated: boolean;
  /** Sire, then dam; empty in the last generation. */
  parents: TreeNode[];
}

export interface AncestorTree {
  root: TreeNode;
  hasRepeats: boolean;
}

/** Parents are generation 1. */
export function ancestorTree(herd: Herd, subject: Animal, generations: number): AncestorTree {
  const firstNodes = new Map<Animal, TreeNode>();
  let hasRepeats = false;

  function grow(animal: Animal | undefined, role: ParentRole | null, generationsLeft: number): TreeNode {
    const parents = (generationsLeft > 0 ? PARENT_ROLES : []).map((parentRole) =>
      grow(animal && herd.get(animal[PARENT_FIELD[parentRole]]), parentRole, generationsLeft - 1),
    );
    const node = { animal, role, isRepeated: false, parents };
    const first = animal && firstNodes.get(animal);
    if (first) hasRepeats = first.isRepeated = node.isRepeated = true;
    else if (animal) firstNodes.set(animal, node);
    return node;
  }

  const root = grow(subject, null, generations);
  return { root, hasRepeats };
}
