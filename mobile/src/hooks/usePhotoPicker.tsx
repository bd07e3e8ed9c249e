import { type ReactNode, useState } from 'react';
import { PhotoPrompt } from '../components/PhotoPrompt';

interface PhotoPicker {
  /** The local address of a JPEG that is ready to send, or null if the person gave up. */
  pick(): Promise<string | null>;
  /** To be rendered anywhere in the screen. */
  prompt: ReactNode;
}

export function usePhotoPicker(): PhotoPicker {
  const [asked, setAsked] = useState<{ answer(uri: string | null): void } | null>(null);
  const onDone = (uri: string | null): void => {
    setAsked(null);
    asked?.answer(uri);
  };
  return {
    pick: () => new Promise((answer) => setAsked({ answer })),
    prompt: asked && <PhotoPrompt onDone={onDone} />,
  };
}
