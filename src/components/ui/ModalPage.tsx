import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { Page } from './Page';
import { TapShield } from './TapShield';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A page over the whole screen, shown while it is rendered. */
export function ModalPage({ title, onClose, footer, children }: Props): ReactElement {
  return (
    <Modal aria-label={title} onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <Page title={title} onBack={onClose} footer={footer}>
        {children}
      </Page>
      {/* A native modal is a window of its own, above the app's shield. */}
      <TapShield />
    </Modal>
  );
}
