import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {Refusal} from '../../../../domain/refusal';
import type {MediaPicker} from '../../media';

export const picker: MediaPicker = {
  // The picker's size, type and duration are unreliable, so callers measure the file.
  async pickFromLibrary(kind) {
    const {assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: kind,
      // iOS then exports H.264, which every Android phone plays, instead of HEVC.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      throw new Refusal('libraryPermissionDenied');
    }
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with code "${errorCode}": ${errorMessage}`,
      );
    }
    const [asset] = assets ?? [];
    return asset?.uri ? {uri: asset.uri, name: asset.fileName ?? ''} : null;
  },

  async pickDocument() {
    try {
      const [{uri, name}] = await pick({type: [types.pdf, types.images]});
      return {uri, name: name ?? ''};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
