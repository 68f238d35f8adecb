import axios from 'axios';
import type { FilePost } from './files';

export async function postFile({ url, headers, file, onProgress }: FilePost) {
  const form = new FormData();
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
  const { status, data } = await axios.post<string>(url, form, {
    headers,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status, body: data };
}

export function handOver(content: ArrayBuffer, name: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
