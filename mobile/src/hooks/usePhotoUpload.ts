import { filesApi } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { upload } from '../api/upload';
import { showFailure } from '../components/Toast';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoUpload {
  /** The new file's key. Null if the person gave up, or after a failure, which has been shown. */
  add(): Promise<string | null>;
  /** From 0 to 1 while a photo is on its way. */
  progress: number | null;
  /** To be rendered anywhere in the screen. */
  prompt: ReactNode;
}

/** Picks and uploads a vehicle or profile photo. */
export function usePhotoUpload(): PhotoUpload {
  const { pick, prompt } = usePhotoPicker();
  const [progress, setProgress] = useState<number | null>(null);

  const add = async (): Promise<string | null> => {
    const uri = await pick();
    if (uri === null) return null;
    setProgress(0);
    try {
      // axios may report the last step after the reply has come.
      const advance = (share: number): void =>
        setProgress((shown) => (shown === null ? null : share));
      return (await upload(filesApi.upload, {}, uri, advance)).fileKey;
    } catch (error) {
      showFailure(error);
      return null;
    } finally {
      setProgress(null);
    }
  };
  return { add, progress, prompt };
}
