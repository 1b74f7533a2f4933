import ArrowUpFromDot from 'lucide-react-native/icons/arrow-up-from-dot';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Route from 'lucide-react-native/icons/route';
import Waypoints from 'lucide-react-native/icons/waypoints';
import Zap from 'lucide-react-native/icons/zap';
import type {Attribute} from '../../../../domain/endorsements/types';
import type {IconGlyph} from '../../ui/Icon';

export const ATTRIBUTE_ICONS: Record<Attribute, IconGlyph> = {
  speed: Zap,
  passer: Waypoints,
  finisher: Crosshair,
  dribbler: Route,
  header: ArrowUpFromDot,
  reflexes: Hand,
  tackler: BrickWall,
  stamina: HeartPulse,
  vision: Eye,
};
