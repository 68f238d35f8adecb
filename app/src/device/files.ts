import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ChosenFile } from './choose-files';

export interface FilePost {
  url: string;
  headers: Record<string, string>;
  file: ChosenFile;
  onProgress: (share: number) => void;
}

export async function postFile({ url, headers, file, onProgress }: FilePost) {
  const { status, body } = await new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    // A background session waits silently for the network instead of failing.
    sessionType: 'foreground',
    fieldName: 'file',
    mimeType: file.mimeType,
    headers,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, body };
}

/** Offers a downloaded file to the phone's other apps. */
export async function handOver(content: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
