import {useEffect, useRef} from 'react';
import {Linking} from 'react-native';

/** The link that opened the app. It is kept through sign-in and sign-up. */
export interface PendingLink {
  getUrl(): Promise<string | null>;
  clear(): void;
}

export function usePendingLink(): PendingLink {
  const url = useRef<Promise<string | null> | null>(null);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', event => {
      url.current = Promise.resolve(event.url);
    });
    return () => subscription?.remove();
  }, []);
  return {
    getUrl: () => (url.current ??= Linking.getInitialURL()),
    clear() {
      url.current = Promise.resolve(null);
    },
  };
}
