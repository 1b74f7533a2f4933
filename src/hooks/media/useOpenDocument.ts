import {Linking} from 'react-native';
import {callCommand} from '../../services/core/commands';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';

/** Returns a function that opens a stored document in the system's viewer. */
export function useOpenDocument(): (url: string) => void {
  const {showRefusal} = useFeedback();
  return useAction(
    async (platform, url: string) => {
      const {signedUrl} = await callCommand(platform, 'getSignedMediaUrl', {
        url,
      });
      await Linking.openURL(signedUrl);
    },
    {onRefusal: showRefusal},
  ).run;
}
