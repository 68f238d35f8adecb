import type { FileKind } from '@agri/core/rules/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

export type FileSource = 'camera' | 'gallery' | 'file';

export interface ChosenFile {
  uri: string;
  name: string;
  mimeType: string;
  size?: number;
}

const MIME_TYPES: Record<FileKind, string[]> = {
  image: ['image/*'],
  pdf: ['application/pdf'],
  // Phones and browsers disagree about a CSV's type.
  sheet: [
    'text/csv',
    'text/comma-separated-values',
    'text/plain',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
};

function photosOf({ assets }: ImagePicker.ImagePickerResult): ChosenFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mimeType: mimeType ?? 'image/jpeg',
  }));
}

/** Empty if the user backs out. The system's own pickers need no permission; only the camera does. */
export async function chooseFiles(
  source: FileSource,
  kinds: readonly FileKind[],
  multiple = false,
): Promise<ChosenFile[] | 'denied'> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? photosOf(await ImagePicker.launchCameraAsync()) : 'denied';
  }
  if (source === 'gallery') {
    return photosOf(await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: multiple }));
  }
  const type = kinds.flatMap((kind) => MIME_TYPES[kind]);
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, size, mimeType = 'application/octet-stream' }) => ({
    uri,
    name,
    size,
    mimeType,
  }));
}
