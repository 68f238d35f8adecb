import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ChosenFile } from './choose-files';

// About 300 KB, and a photographed lab report still reads.
const LONGEST_SIDE = 1600;
const QUALITY = 0.6;

/** Also turns an iPhone's HEIC, which the server does not read, into JPEG. */
export async function shrinkPhoto(photo: ChosenFile): Promise<ChosenFile> {
  let image = await ImageManipulator.manipulate(photo.uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await ImageManipulator.manipulate(photo.uri).resize(size).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  return { uri, name: photo.name.replace(/(\.\w+)?$/, '.jpg'), mimeType: 'image/jpeg' };
}
