import { useEffect, useEffectEvent, useState } from 'react';
import { type StoredFile, uploadFile } from '@/api/files';
import { refusalOf } from '@/api/refusal';
import type { ChosenFile } from '@/device/choose-files';

export interface QueuedUpload {
  file: ChosenFile;
  failure?: string;
}

/** Sends files one at a time, which suits a weak signal. One that fails waits for a retry while the rest go on. */
export function useUploadQueue(onStored: (file: StoredFile) => void) {
  const [queue, setQueue] = useState<QueuedUpload[]>([]);
  const [progress, setProgress] = useState(0);
  const [skipped, setSkipped] = useState(0);
  const sending = queue.find(({ failure }) => !failure)?.file;
  const remove = (file: ChosenFile) => setQueue((all) => all.filter((upload) => upload.file !== file));
  const stored = useEffectEvent(onStored);

  useEffect(() => {
    if (!sending) return;
    let wanted = true;
    const finish = (next: (upload: QueuedUpload) => QueuedUpload[]) => {
      setProgress(0);
      setQueue((all) => all.flatMap((upload) => (upload.file === sending ? next(upload) : [upload])));
    };
    uploadFile('POST /uploads', sending, setProgress).then(
      (file) => {
        if (wanted) stored(file);
        finish(() => []);
      },
      (error: unknown) => finish((upload) => [{ ...upload, failure: refusalOf(error).message }]),
    );
    return () => {
      wanted = false;
    };
  }, [sending]);

  return {
    queue,
    sending,
    progress,
    /** How many of the files last chosen did not fit. */
    skipped,
    add: (files: ChosenFile[], room: number) => {
      setSkipped(Math.max(0, files.length - room));
      setQueue((all) => [...all, ...files.slice(0, room).map((file) => ({ file }))]);
    },
    // To the back, so that the file now being sent is not started again.
    retry: (file: ChosenFile) =>
      setQueue((all) => [...all.filter((upload) => upload.file !== file), { file }]),
    remove,
  };
}
