import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {hashKey} from '@tanstack/react-query';
import {useContext} from 'react';
import type {NoticeItem} from '../../../domain/notices/types';
import {useCommand} from '../core/useAction';
import {getNoticeRoute} from './noticeRoutes';

/** Returns a function that tells whether a notice's screen is the current one. */
export function useIsNoticeOnScreen(): (item: NoticeItem) => boolean {
  const navigationContainer = useContext(NavigationContainerRefContext);
  return item => {
    const {name, params} = getNoticeRoute(item);
    const route = navigationContainer?.getCurrentRoute();
    return hashKey([name, params]) === hashKey([route?.name, route?.params]);
  };
}

/** Returns a function that opens a notice's screen and marks the notice as read. */
export function useOpenNotice(): (item: NoticeItem) => void {
  const navigation = useNavigation();
  const isOnScreen = useIsNoticeOnScreen();
  const markRead = useCommand('markNoticesRead');
  return item => {
    const {name, params} = getNoticeRoute(item);
    if (name === 'Tabs') {
      // Without `pop`, the stack would push a second tab navigator.
      navigation.dispatch(CommonActions.navigate(name, params, {pop: true}));
    } else if (!isOnScreen(item)) {
      // `navigate` would replace an open chat and drop its typed text.
      navigation.dispatch(StackActions.push(name, params));
    }
    markRead.run({noticeIds: [item.notice.id]});
  };
}
