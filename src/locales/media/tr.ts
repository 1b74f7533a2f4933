import type {MediaRefusalCode} from '../../../domain/media/refusals';

export default {
  addPhoto: 'Fotoğraf ekle',
  cancelUpload: 'Yüklemeyi iptal et',
  changePhoto: 'Fotoğrafı değiştir',
  decimalSeparator: ',',
  loadFailed: 'Şu an açılamıyor.',
  mute: 'Sesi kapat',
  openPhoto: 'Fotoğrafı büyüt',
  openSettings: 'Telefon ayarlarını aç',
  pause: 'Videoyu duraklat',
  percent: '%{{percent}}',
  photo: 'Fotoğraf',
  pickFromLibrary: 'Galeriden seç',
  play: 'Videoyu oynat',
  unmute: 'Sesi aç',
  capture: {photo: 'Fotoğraf çek', video: 'Video çek'},
  remove: {photo: 'Fotoğrafı kaldır', video: 'Videoyu kaldır'},
  uploading: {
    photo: 'Fotoğraf yükleniyor',
    video: 'Video yükleniyor',
    document: 'Belge yükleniyor',
  },
  camera: {
    title: 'Kamera',
    limit: 'Kayıt {{maxSeconds}} saniye dolmadan kendiliğinden durur.',
    recording: 'Kaydediliyor',
    stop: 'Kaydı durdur',
    switch: 'Kamerayı çevir',
  },
};

export const refusals: Record<MediaRefusalCode, string> = {
  cameraPermissionDenied:
    'Fotoğraf ve video çekmek için kamera izni gerekiyor. İzni telefonunun ayarlarından verebilirsin.',
  cameraUnavailable:
    'Kamera şu an kullanılamıyor. Kapatıp yeniden aç ya da galeriden seç.',
  clipFormatUnsupported:
    'Bu dosya {{fileFormat}} biçiminde. MP4 ya da MOV bir video seç.',
  clipLengthUnknown: 'Bu videonun süresi okunamadı. Başka bir video seç.',
  clipTooLong:
    'Video en fazla {{maxSeconds}} saniye olabilir. Kısaltıp yeniden dene.',
  documentFormatUnsupported:
    'Bu dosya {{fileFormat}} biçiminde. PDF, JPEG, PNG ya da WebP bir belge seç.',
  draftFileMissing: 'Dosya artık bu telefonda yok. Yeniden seç.',
  fileDamaged: 'Bu dosya bozuk ya da yarım kalmış. Başka bir dosya seç.',
  fileEmpty: 'Bu dosya boş. Başka bir dosya seç.',
  fileFormatUnknown:
    'Bu dosyanın biçimi tanınmadı. Şunlardan birini seç: {{formats}}.',
  fileTooLarge: 'Dosya en fazla {{maxMegabytes}} MB olabilir.',
  libraryPermissionDenied:
    'Fotoğraf ve video seçmek için galeri izni gerekiyor. İzni telefonunun ayarlarından verebilirsin.',
  photoFormatUnsupported:
    'Bu dosya {{fileFormat}} biçiminde. JPEG, PNG ya da WebP bir fotoğraf seç.',
  photoTooManyPixels:
    'Fotoğraf en fazla {{maxMegapixels}} milyon piksel olabilir.',
  uploadCancelled: 'Yükleme iptal edildi.',
  uploadNotFound: 'Yüklediğin dosya bulunamadı. Yeniden yükle.',
};
