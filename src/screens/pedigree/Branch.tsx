import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/hooks/useLocale';
import { describeAncestor } from '@/i18n/pedigreeNotes';
import { animalLabel } from '@/models/earTag';
import type { TreeNode } from '@/selectors/ancestorTree';
import { palette, radius, size, space } from '@/theme';

interface Props {
  node: TreeNode;
  onOpen(animalId: string): void;
}

function Box({ node, onOpen }: Props): ReactElement {
  const { animal, isRepeated } = node;
  const { t } = useLocale();
  const width = size.treeBox * useWindowDimensions().fontScale;

  const text = (
    <>
      <AppText variant="small">{describeAncestor(node, t)}</AppText>
      <AppText variant={animal ? 'label' : 'small'}>{animal ? animalLabel(animal) : t.unknown}</AppText>
    </>
  );
  if (!animal) return <View style={[styles.box, styles.unknown, { width }]}>{text}</View>;
  return (
    <Tappable
      onPress={() => onOpen(animal.id)}
      style={[styles.box, isRepeated && styles.repeated, { width }]}
    >
      {text}
    </Tappable>
  );
}

/** An animal's box, joined by lines to its sire's branch above and its dam's below. */
export function Branch({ node, onOpen }: Props): ReactElement {
  const parents = node.animal ? node.parents : [];
  return (
    <View style={styles.branch}>
      <View style={styles.elbow}>
        <View style={[styles.half, node.role === 'dam' && styles.fromAbove]} />
        <View style={[styles.half, node.role === 'sire' && styles.fromBelow]} />
      </View>
      <Box node={node} onOpen={onOpen} />
      {parents.length > 0 && <View style={styles.stub} />}
      <View>
        {parents.map((parent) => (
          <Branch key={parent.role} node={parent} onOpen={onOpen} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', alignItems: 'center' },
  elbow: { alignSelf: 'stretch', width: space.md },
  half: { flex: 1, borderColor: palette.border },
  fromAbove: { borderLeftWidth: size.line, borderBottomWidth: size.line, borderBottomLeftRadius: space.sm },
  fromBelow: { borderLeftWidth: size.line, borderTopWidth: size.line, borderTopLeftRadius: space.sm },
  stub: { width: space.sm, height: size.line, backgroundColor: palette.border },
  box: {
    marginVertical: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.card,
  },

  repeated: { borderWidth: size.line, borderColor: palette.onCaution, backgroundColor: palette.caution },
  unknown: { borderStyle: 'dashed', backgroundColor: palette.page },
});
