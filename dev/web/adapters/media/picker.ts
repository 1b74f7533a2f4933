import type {MediaPicker, PickedFile} from '../../../../src/platform/media';

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<PickedFile | null>(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? {uri: URL.createObjectURL(file), name: file.name} : null);
    });
    input.click();
  }).finally(() => input.remove());
}

export const picker: MediaPicker = {
  pickFromLibrary: kind => pickFile(kind === 'photo' ? 'image/*' : 'video/*'),
  pickDocument: () => pickFile('application/pdf,image/*'),
};
