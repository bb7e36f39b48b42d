import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { Herd } from '@/models/herd';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';

export interface TreeNode {
  /** Undefined for an unknown parent. */
  animal: Animal | undefined;
  role: ParentRole;
  isRepeated: boolean;
  /** Sire, then dam; empty in the last generation. */
  parents: TreeNode[];
}

export interface AncestorTree {
  subject: Animal;
  parents: TreeNode[];
  hasRepeats: boolean;
}

/** Parents are generation 1. */
export function ancestorTree(herd: Herd, subject: Animal, generations: number): AncestorTree {
  const firstNodes = new Map<Animal, TreeNode>();
  let hasRepeats = false;

  function parentsOf(child: Animal | undefined, generationsLeft: number): TreeNode[] {
    return (generationsLeft > 0 ? PARENT_ROLES : []).map((role) => {
      const animal = child && herd.get(child[PARENT_FIELD[role]]);
      const node = { animal, role, isRepeated: false, parents: parentsOf(animal, generationsLeft - 1) };
      const first = animal && firstNodes.get(animal);
      if (first) hasRepeats = first.isRepeated = node.isRepeated = true;
      else if (animal) firstNodes.set(animal, node);
      return node;
    });
  }

  const parents = parentsOf(subject, generations);
  return { subject, parents, hasRepeats };
}

/** The animal in each known place of these branches, so a repeated ancestor is listed each time. */
export function knownAncestors(branches: readonly TreeNode[]): Animal[] {
  return branches.flatMap(({ animal, parents }) => (animal ? [animal, ...knownAncestors(parents)] : []));
}
