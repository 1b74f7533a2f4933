import Award from 'lucide-react-native/icons/award';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {NoticeTopic} from '../../../../domain/notices/types';
import type {IconGlyph} from '../../ui/Icon';

export const TOPIC_ICONS: Record<NoticeTopic, IconGlyph> = {
  matches: CalendarDays,
  matchAlerts: BellRing,
  messages: MessageCircle,
  clubs: Megaphone,
  endorsements: Award,
  social: Heart,
  moderation: ShieldAlert,
};
