import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AnimalGone } from '@/components/AnimalGone';
import { Page } from '@/components/Page';
import { Words } from '@/components/Words';
import { useAncestorTree } from '@/hooks/useAnimalDetail';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/theme';

import { Branch } from './pedigree/Branch';
import type { ScreenProps } from './screenProps';

export function PedigreeScreen({ navigation, route }: ScreenProps<'Pedigree'>): ReactElement {
  const { t } = useLocale();
  const tree = useAncestorTree(route.params.animalId);
  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [treeHeight, setTreeHeight] = useState(0);
  // The animal stands halfway down its tree.
  useEffect(() => {
    scroller.current?.scrollTo({ y: Math.max(0, (treeHeight - viewHeight) / 2), animated: false });
  }, [treeHeight, viewHeight]);
  if (!tree) return <AnimalGone onBack={navigation.goBack} />;

  return (
    <Page
      title={t.breeding.pedigree}
      onBack={navigation.goBack}
      footer={tree.hasRepeats && <Words kind="small">{t.breeding.repeatedKey}</Words>}
    >
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setTreeHeight(height)}
      >
        <ScrollView horizontal contentContainerStyle={styles.tree}>
          <Branch node={tree.root} onOpen={(animalId) => navigation.push('AnimalDetail', { animalId })} />
        </ScrollView>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ tree: { padding: space.lg } });
