import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AnimalGone } from '@/components/animal/AnimalGone';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { Tappable } from '@/components/ui/Tappable';
import { useAncestorTree } from '@/hooks/useAncestorTree';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import { palette, radius, size, space } from '@/theme';

import { Branch } from './pedigree/Branch';
import type { ScreenProps } from './screenProps';

export function PedigreeScreen({ navigation, route }: ScreenProps<'Pedigree'>): ReactElement {
  const { t } = useLocale();
  const tree = useAncestorTree(route.params.animalId);
  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [treeHeight, setTreeHeight] = useState(0);
  // Starts between the sire and the dam or, if both do not fit, at the sire, a quarter of the way down.
  useEffect(() => {
    const y = Math.min((treeHeight - viewHeight) / 2, treeHeight / 4 - size.touch);
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, [treeHeight, viewHeight]);
  if (!tree) return <AnimalGone onBack={navigation.goBack} />;

  return (
    <Page
      title={t.pedigree.title}
      onBack={navigation.goBack}
      footer={tree.hasRepeats && <AppText variant="small">{t.pedigree.repeatedKey}</AppText>}
    >
      {/* Above the tree and not in a column of its own, which would take half of a phone's width. */}
      <Tappable onPress={navigation.goBack} style={styles.subject}>
        <AppText variant="title" numberOfLines={2} color={palette.onSelected}>
          {animalLabel(tree.subject)}
        </AppText>
      </Tappable>
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setTreeHeight(height)}
      >
        <ScrollView horizontal contentContainerStyle={styles.tree}>
          <View>
            {tree.parents.map((parent) => (
              <Branch
                key={parent.role}
                node={parent}
                onOpen={(animalId) => navigation.push('AnimalDetail', { animalId })}
              />
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  subject: {
    marginHorizontal: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: palette.selected,
  },
  tree: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
