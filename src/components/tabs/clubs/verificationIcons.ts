import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {Verification} from '../../../../domain/clubs/types';
import type {ColorName} from '../../../styles/tokens';
import type {IconGlyph} from '../../ui/Icon';

export const VERIFICATION_ICONS: Record<
  Verification,
  {icon: IconGlyph; iconColor: ColorName}
> = {
  none: {icon: BadgeCheck, iconColor: 'ink'},
  pending: {icon: Clock, iconColor: 'ink'},
  verified: {icon: BadgeCheck, iconColor: 'accent'},
  rejected: {icon: CircleAlert, iconColor: 'danger'},
};
