import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { DemoDialog } from '@/components/data/DemoDialog';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space } from '@/theme';

export function HerdMenu({ onImport, onSettings }: { onImport(): void; onSettings(): void }): ReactElement {
  const { t } = useLocale();
  const [shown, setShown] = useState<'menu' | 'demo' | null>(null);
  const close = () => setShown(null);

  function item(icon: IconName, label: string, open: () => void): ReactElement {
    function choose(): void {
      close();
      open();
    }
    return (
      <Tappable role="menuitem" aria-label={label} onPress={choose} style={styles.item}>
        <Icon name={icon} color={palette.action} />
        <AppText>{label}</AppText>
      </Tappable>
    );
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t.list.menu} onPress={() => setShown('menu')} />
      {shown === 'menu' && (
        <Portal>
          <Modal
            visible
            onDismiss={close}
            overlayAccessibilityLabel={t.action.dismiss}
            style={styles.corner}
            contentContainerStyle={styles.sheet}
          >
            <View role="menu">
              {item('file-import-outline', t.csv.title, onImport)}
              {item('cog-outline', t.settings.title, onSettings)}
              {item('flask-outline', t.demo.title, () => setShown('demo'))}
            </View>
          </Modal>
        </Portal>
      )}
      {shown === 'demo' && <DemoDialog onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { justifyContent: 'flex-start', alignItems: 'flex-end', padding: space.sm, paddingTop: size.touch },
  sheet: {
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.page,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xxl,
    paddingVertical: space.md,
  },
});
