import {CommonActions, useNavigation} from '@react-navigation/native';
import type {NoticeItem} from '../../../domain/notices/types';
import {useCommand} from '../core/useAction';
import {getNoticeRoute} from './noticeRoutes';

/** Returns a function that opens a notice's screen and marks the notice as read. */
export function useOpenNotice(): (item: NoticeItem) => void {
  const navigation = useNavigation();
  const markRead = useCommand('markNoticesRead');
  return item => {
    const {name, params} = getNoticeRoute(item);
    // Without `pop`, the stack would push a second tab navigator.
    navigation.dispatch(
      CommonActions.navigate(name, params, {pop: name === 'Tabs'}),
    );
    markRead.run({noticeIds: [item.notice.id]});
  };
}
