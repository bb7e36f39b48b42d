import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/hooks/useLocale';
import type { ParentRole } from '@/models/enums';
import type { TreeNode } from '@/selectors/ancestorTree';
import { palette, size, space } from '@/theme';

interface Props {
  /** The generation of `parents`, counting the subject's own parents as 1. */
  generation: number;
  parents: readonly TreeNode[];
  /** `child` is the box to its left, for one in the second column. */
  renderBox(node: TreeNode, child?: TreeNode): ReactNode;
}

/** Two named columns, as many as a phone can show: a sire and a dam, each joined to its own. */
export function TwoGenerations({ generation, parents, renderBox }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.chart}>
      <View style={styles.headings}>
        {t.pedigree.generation.slice(generation - 1, generation + 1).map((name) => (
          <AppText key={name} variant="label" color={palette.action} style={styles.heading}>
            {name}
          </AppText>
        ))}
      </View>
      {parents.map((parent) => (
        <View key={parent.role} style={styles.family}>
          <View style={[styles.column, styles.joined]}>
            <View style={styles.box}>{renderBox(parent)}</View>
            <View style={styles.stem} />
          </View>
          <View style={styles.column}>
            {parent.parents.map((node) => (
              <View key={node.role} style={styles.joined}>
                <Elbow role={node.role} />
                <View style={[styles.box, styles.spaced]}>{renderBox(node, parent)}</View>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

/** The sire's half of a fork bends down towards the child, and the dam's half up. */
function Elbow({ role }: { role: ParentRole }): ReactElement {
  return (
    <View style={styles.elbow}>
      <View style={[styles.half, role === 'dam' && styles.fromAbove]} />
      <View style={[styles.half, role === 'sire' && styles.fromBelow]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  headings: { flexDirection: 'row', alignItems: 'flex-end' },
  heading: { flex: 1, textAlign: 'center' },
  family: { flexDirection: 'row', alignItems: 'center' },
  column: { width: '50%' },
  joined: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1 },
  spaced: { paddingVertical: space.xs / 2 },
  stem: { width: size.treeFork / 2, height: size.line, backgroundColor: palette.border },
  elbow: { alignSelf: 'stretch', width: size.treeFork / 2 },
  half: { flex: 1, borderColor: palette.border },
  fromAbove: { borderLeftWidth: size.line, borderBottomWidth: size.line, borderBottomLeftRadius: space.sm },
  fromBelow: { borderLeftWidth: size.line, borderTopWidth: size.line, borderTopLeftRadius: space.sm },
});
