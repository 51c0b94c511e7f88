import { useRef, useState } from 'react';

import type { LocalFile } from './local-file';
import { type FileSource, launchPicker, type PickerProblem } from './pickers';

export type FilePicker = {
  /** Resolves to undefined when the member cancels, or when there is a `problem`. */
  pickFile: (source: FileSource) => Promise<LocalFile | undefined>;
  /** The source whose picker is open, or whose photo is being encoded. */
  activeSource: FileSource | undefined;
  /** Why the last attempt gave no file. Show it with PickerHint. */
  problem: PickerProblem | undefined;
  clearProblem: () => void;
};

export function useFilePicker(): FilePicker {
  const [activeSource, setActiveSource] = useState<FileSource>();
  const [problem, setProblem] = useState<PickerProblem>();
  // State would update too late to stop a double tap.
  const isPickingRef = useRef(false);

  async function pickFile(source: FileSource): Promise<LocalFile | undefined> {
    if (isPickingRef.current) return undefined;
    isPickingRef.current = true;
    setActiveSource(source);
    const result = await launchPicker(source);
    isPickingRef.current = false;
    setActiveSource(undefined);
    setProblem(result.problem);
    return result.file;
  }

  return { pickFile, activeSource, problem, clearProblem: () => setProblem(undefined) };
}
