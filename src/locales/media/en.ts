import type {MediaRefusalCode} from '../../../domain/media/refusals';
import type tr from './tr';

export default {
  addPhoto: 'Add photo',
  cancelUpload: 'Cancel upload',
  changePhoto: 'Change photo',
  decimalSeparator: '.',
  loadFailed: "This can't be opened right now.",
  mute: 'Turn sound off',
  openPhoto: 'Enlarge photo',
  openSettings: 'Open phone settings',
  pause: 'Pause video',
  percent: '{{percent}}%',
  photo: 'Photo',
  pickFromLibrary: 'Choose from library',
  play: 'Play video',
  unmute: 'Turn sound on',
  capture: {photo: 'Take a photo', video: 'Record a video'},
  remove: {photo: 'Remove photo', video: 'Remove video'},
  uploading: {
    photo: 'Uploading photo',
    video: 'Uploading video',
    document: 'Uploading document',
  },
  camera: {
    title: 'Camera',
    limit: 'Recording stops by itself before {{maxSeconds}} seconds.',
    recording: 'Recording',
    stop: 'Stop recording',
    switch: 'Switch camera',
  },
} satisfies typeof tr;

export const refusals: Record<MediaRefusalCode, string> = {
  cameraPermissionDenied:
    "Verkaç needs the camera to take photos and videos. Allow it in your phone's settings.",
  cameraUnavailable:
    "The camera isn't available. Close and reopen it, or choose from your library.",
  clipFormatUnsupported:
    'This file is {{fileFormat}}. Choose an MP4 or MOV video.',
  clipLengthUnknown:
    "We couldn't read this video's length. Choose another one.",
  clipTooLong:
    'A video can be at most {{maxSeconds}} seconds long. Trim it and try again.',
  documentFormatUnsupported:
    'This file is {{fileFormat}}. Choose a PDF, JPEG, PNG or WebP document.',
  draftFileMissing: 'The file is no longer on this phone. Choose it again.',
  fileDamaged: 'This file is damaged or incomplete. Choose another one.',
  fileEmpty: 'This file is empty. Choose another one.',
  fileFormatUnknown:
    "We don't recognise this file's format. Choose one of: {{formats}}.",
  fileTooLarge: 'The file can be at most {{maxMegabytes}} MB.',
  libraryPermissionDenied:
    "Verkaç needs your photo library so that you can choose photos and videos. Allow it in your phone's settings.",
  photoFormatUnsupported:
    'This file is {{fileFormat}}. Choose a JPEG, PNG or WebP photo.',
  photoTooManyPixels:
    'A photo can have at most {{maxMegapixels}} million pixels.',
  uploadCancelled: 'The upload was cancelled.',
  uploadNotFound: "We couldn't find your upload. Upload it again.",
};
