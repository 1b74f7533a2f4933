import type {PropsWithChildren, ReactElement} from 'react';
import {
  UnreadNoticesContext,
  useUnreadNoticesListener,
} from '../../hooks/notices/useUnreadNotices';

export default function NoticesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const notices = useUnreadNoticesListener();
  return (
    <UnreadNoticesContext value={notices}>{children}</UnreadNoticesContext>
  );
}
