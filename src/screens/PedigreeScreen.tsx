import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { ParentPicker } from '@/components/animal/ParentPicker';
import { DoubtDialog } from '@/components/form/DoubtDialog';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useAncestorTree } from '@/hooks/pedigree/useAncestorTree';
import { useMissingParent } from '@/hooks/pedigree/useMissingParent';
import { useLocale } from '@/hooks/useLocale';
import { shownTag } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { knownAncestors, type TreeNode } from '@/selectors/ancestorTree';
import { space } from '@/theme';

import { AncestorBox } from './pedigree/AncestorBox';
import { Descendant } from './pedigree/Descendant';
import { EarlierLink } from './pedigree/EarlierLink';
import { RepeatMark } from './pedigree/RepeatMark';
import { TwoGenerations } from './pedigree/TwoGenerations';
import type { ScreenProps } from './screenProps';

/** Parents and grandparents fill the first screen. Below them, each known grandparent has a chart of the same shape. */
export function PedigreeScreen({ navigation, route }: ScreenProps<'Pedigree'>): ReactElement {
  const { t } = useLocale();
  const tree = useAncestorTree(route.params.animalId);
  const scroller = useRef<ScrollView>(null);
  const earlierTop = useRef(0);
  const { gap, asking, error, open, close, fill } = useMissingParent();
  if (!tree) return <AnimalGone onBack={navigation.goBack} />;

  const ancestors = knownAncestors(tree.parents);
  const grandparents = tree.parents.flatMap((parent) =>
    parent.parents.flatMap(({ animal, role, parents }) =>
      animal ? { animal, parents, relation: t.pedigree.grandparent[parent.role][role] } : [],
    ),
  );
  const box = (
    { animal, role }: TreeNode,
    child: Animal | undefined,
    relation: string,
    spokenRelation = relation,
  ) => (
    <AncestorBox
      animal={animal}
      relation={relation}
      spokenRelation={spokenRelation}
      places={ancestors.filter((ancestor) => ancestor === animal).length}
      onOpen={(animalId) => navigation.push('AnimalDetail', { animalId })}
      onAdd={child && (() => open(child, role))}
    />
  );

  return (
    <Page
      title={t.pedigree.title}
      onBack={navigation.goBack}
      footer={error && <Notice tone="error" text={error} />}
    >
      <ScrollView ref={scroller} contentContainerStyle={styles.page}>
        <Descendant animal={tree.subject} />
        <TwoGenerations
          generation={1}
          parents={tree.parents}
          renderBox={(node, child) =>
            box(
              node,
              child ? child.animal : tree.subject,
              child ? t.pedigree.grandparent[child.role][node.role] : t.field[node.role],
            )
          }
        />
        {grandparents.length > 0 && (
          <EarlierLink
            known={knownAncestors(grandparents.flatMap(({ parents }) => parents)).length}
            onPress={() => scroller.current?.scrollTo({ y: earlierTop.current })}
          />
        )}
        {tree.hasRepeats && (
          <View style={styles.key}>
            <RepeatMark places={2} />
            <AppText variant="small">{t.pedigree.repeatedKey}</AppText>
          </View>
        )}
        <View onLayout={({ nativeEvent }) => (earlierTop.current = nativeEvent.layout.y)}>
          {grandparents.map(({ animal, parents, relation }) => (
            <View key={relation} style={styles.branch}>
              <Descendant animal={animal} relation={relation} />
              <TwoGenerations
                generation={3}
                parents={parents}
                renderBox={(node, child) => {
                  const offspring = child ? child.animal : animal;
                  const childTag = offspring ? (shownTag(offspring) ?? offspring.name!) : t.unknown;
                  return box(
                    node,
                    offspring,
                    t.field[node.role],
                    t.pedigree.parentOf(t.field[node.role], childTag),
                  );
                }}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      {gap && (
        <ParentPicker
          role={gap.role}
          breed={gap.child.breed}
          entries={gap.entries}
          onPick={(parent) => fill(gap, parent)}
          onClose={close}
        />
      )}
      <DoubtDialog asking={asking} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  branch: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
});
