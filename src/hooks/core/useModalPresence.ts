import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';

/**
 * Dismisses the keyboard when a modal opens, and calls `onClose` when a link or
 * a notice opens another screen. iOS would keep the modal above that screen, and
 * Android would dismiss it without an event.
 */
export function useModalPresence(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const closeModal = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return navigation?.addListener('blur', () => closeModal());
  }, [isOpen, navigation]);
}
