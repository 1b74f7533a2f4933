import type {PropsWithChildren, ReactElement} from 'react';
import {useAccountPhase} from '../../hooks/accounts/useAccount';
import {usePushDelivery} from '../../hooks/notices/usePushDelivery';
import {
  UnreadNoticesContext,
  useUnreadNoticesListener,
} from '../../hooks/notices/useUnreadNotices';
import {useMailLanguageSync} from '../../hooks/settings/useLanguageChoice';

function NoticeChannels(): null {
  usePushDelivery();
  useMailLanguageSync();
  return null;
}

export default function NoticesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const notices = useUnreadNoticesListener();
  const isActive = useAccountPhase() === 'active';
  return (
    <UnreadNoticesContext value={notices}>
      {children}
      {isActive && <NoticeChannels />}
    </UnreadNoticesContext>
  );
}
