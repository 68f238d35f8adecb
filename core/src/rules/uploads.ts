export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** What a stored file turned out to be, judged by its content. */
export const FILE_KINDS = ['image', 'pdf', 'sheet'] as const;
export type FileKind = (typeof FILE_KINDS)[number];
