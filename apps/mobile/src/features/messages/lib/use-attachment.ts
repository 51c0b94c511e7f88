import { useState } from 'react';

import {
  type FilePicker,
  type FileSource,
  type LocalFile,
  useFilePicker,
  useUpload,
} from '@/features/files';

import { keepMessageDuring, type TypedMessage } from './interrupted-message';

export type Attachment = {
  file: LocalFile | undefined;
  picker: FilePicker;
  uploadProgress: number | undefined;
  pickFile: (source: FileSource) => Promise<void>;
  removeFile: () => void;
  /** Uploads the file, if any, and passes its id to `send`. The file stays until `send` succeeds. */
  sendWithFile: <Result>(send: (attachmentId?: string) => Promise<Result>) => Promise<Result>;
};

/** The one photo or PDF of a message that is being written. */
export function useAttachment(getMessage: () => TypedMessage, initialFile?: LocalFile): Attachment {
  const [file, setFile] = useState(initialFile);
  const picker = useFilePicker();
  const upload = useUpload();
  return {
    file,
    picker,
    uploadProgress: upload.progress,
    pickFile: async (source) => {
      const pickedFile = await keepMessageDuring(getMessage(), () => picker.pickFile(source));
      if (pickedFile) setFile(pickedFile);
    },
    removeFile: () => setFile(undefined),
    sendWithFile: async (send) => {
      picker.clearProblem();
      const result = await upload.sendWithFile(file, send);
      // A file that was chosen during the request belongs to the next message.
      setFile((currentFile) => (currentFile === file ? undefined : currentFile));
      return result;
    },
  };
}
