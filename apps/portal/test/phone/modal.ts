// React Native's mock of Modal never reports a dismissal, as iOS does once a hidden modal has gone.
import { createElement, useEffect } from 'react';
import { Platform, type ModalProps } from 'react-native';

export default function Modal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') onDismiss?.();
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
