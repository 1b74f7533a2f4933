import {useEffect, useEffectEvent} from 'react';
import {getUserKeyPrefix} from '../../services/offline/storage';
import {useAccount} from '../accounts/useAccount';
import {usePlatform} from '../core/usePlatform';

/**
 * Android may terminate the app while the system's picker covers it. This keeps
 * `text` on the device while `isPickerOpen`, and restores it when the form next opens.
 */
export function useTextBackup(
  text: string,
  isPickerOpen: boolean,
  onRestore: (text: string) => void,
): void {
  const {storage, crashReporter} = usePlatform();
  const storageKey = `${getUserKeyPrefix(useAccount().id)}shareText/v1`;

  const restoreText = useEffectEvent(async () => {
    const savedText = await storage.getItem(storageKey);
    if (savedText && text === '') {
      onRestore(savedText);
      await storage.removeItem(storageKey);
    }
  });
  useEffect(() => {
    restoreText().catch(crashReporter.reportError);
  }, [crashReporter]);

  useEffect(() => {
    if (!isPickerOpen) {
      return undefined;
    }
    storage.setItem(storageKey, text).catch(crashReporter.reportError);
    return () => {
      storage.removeItem(storageKey).catch(crashReporter.reportError);
    };
  }, [isPickerOpen, text, storage, storageKey, crashReporter]);
}
