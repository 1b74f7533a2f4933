import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useZoomGesture} from '../../../hooks/media/useZoomGesture';
import {commonStyles} from '../../../styles/commonStyles';
import MediaImage from '../../ui/MediaImage';
import FullScreenModal from './FullScreenModal';

interface Props {
  url: string;
  onClose(): void;
}

export default function PhotoViewer({url, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {gesture, style, onLayout} = useZoomGesture(onClose);
  return (
    <FullScreenModal label={t('media.photo')} onClose={onClose}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={commonStyles.fill}>
          <Animated.View style={[commonStyles.fill, style]}>
            <MediaImage url={url} contentFit="contain" />
          </Animated.View>
        </View>
      </GestureDetector>
    </FullScreenModal>
  );
}
