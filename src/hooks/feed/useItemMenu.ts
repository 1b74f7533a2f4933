import {useCallback, useState} from 'react';

interface ItemMenu<Item> {
  /** Stays set after the menu closes, for the sheet that one of its items opens. */
  item: Item | null;
  isOpen: boolean;
  /** Keeps its identity, so that memoised rows can take it. */
  open(item: Item): void;
  close(): void;
}

/** The state of one menu that serves every row of a list. */
export function useItemMenu<Item>(): ItemMenu<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);
  return {item, isOpen, open, close: () => setIsOpen(false)};
}
