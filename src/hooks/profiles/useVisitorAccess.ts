import {updateOwnProfile} from '../../services/profiles/details';
import {useOwnProfile} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

interface VisitorAccess {
  isOpenToVisitors: boolean;
  /** False for a minor, whose profile is always closed to visitors. */
  canChange: boolean;
  setOpenToVisitors(isOpen: boolean): void;
}

/** The change is not queued: the switch shows only what the server enforces. */
export function useVisitorAccess(): VisitorAccess {
  const {userId, openToVisitors, isMinor} = useOwnProfile();
  const {showRefusal} = useFeedback();
  const {run} = useAction(
    (platform, isOpen: boolean) =>
      updateOwnProfile(platform, userId, {openToVisitors: isOpen}),
    {onRefusal: showRefusal},
  );
  return {
    isOpenToVisitors: openToVisitors,
    canChange: !isMinor,
    setOpenToVisitors: run,
  };
}
