import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  onRequestClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window. It fades, which also suits reduced motion. */
export function Overlay(props: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...props}
    />
  );
}
