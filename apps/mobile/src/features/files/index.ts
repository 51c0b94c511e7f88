/**
 * Choosing, uploading and showing photos and PDFs.
 *
 *   const picker = useFilePicker();
 *   const file = await picker.pickFile('camera'); // or 'gallery', 'pdf'; undefined if none
 *   <PickerHint problem={picker.problem} />       // a refused permission or an unsuitable file
 *
 *   const upload = useUpload();
 *   await upload.sendWithFile(file, (attachmentId) => postMessage({ text, attachmentId }));
 *   <UploadProgress progress={upload.progress} />
 *
 *   <UploadThumbnail uploadId={id} fallback={<IconTile icon={ImageIcon} />} />
 *   const opener = useOpenUpload();               // opener.mutate(id), .isPending, .error
 */
export { PhotoViewer } from './components/photo-viewer';
export { PickerHint } from './components/picker-hint';
export { LocalThumbnail, UploadThumbnail } from './components/thumbnail';
export { UploadProgress } from './components/upload-progress';
export type { LocalFile } from './lib/local-file';
export { type FileSource, recoverPendingPhoto } from './lib/pickers';
export { type FilePicker, useFilePicker } from './lib/use-file-picker';
export { useOpenUpload } from './lib/use-open-upload';
export { useUpload } from './lib/use-upload';
