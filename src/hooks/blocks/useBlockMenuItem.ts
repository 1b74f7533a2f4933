import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {useOptionalAccount} from '../accounts/useAccount';
import {useBlockAction, useHasBlocked, type BlockTarget} from './useBlocks';

interface BlockMenuItem {
  label: string;
  icon: typeof Ban;
  isDestructive: boolean;
  onPress(): void;
}

/** Returns MenuSheet's "Block" or "Unblock" item, or false if the viewer cannot block `target`. */
export function useBlockMenuItem(
  target: BlockTarget | null,
): BlockMenuItem | false {
  const {t} = useTranslation();
  const account = useOptionalAccount();
  const canBlock =
    target !== null &&
    account?.accountState === 'active' &&
    account.id !== target.userId;
  const action = useHasBlocked(canBlock ? target.userId : null)
    ? 'unblock'
    : 'block';
  const runAction = useBlockAction(action);
  return (
    canBlock && {
      label: t(`blocks.${action}`),
      icon: Ban,
      isDestructive: action === 'block',
      onPress: () => runAction(target),
    }
  );
}
