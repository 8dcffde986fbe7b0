import { type ReactNode, use } from 'react';
import type { LocalFile } from '@/api/files/local-file';
import { AttachButton } from '@/components/files';
import { HAS_MOUSE } from '@/lib/pointer';
import { ComposerInputContext } from './composer-context';

/** On a PC, moves the focus to the input after picking, so that Enter sends the files. */
export function ComposerAttachButton({ onPick }: { onPick: (files: LocalFile[]) => void }): ReactNode {
  const input = use(ComposerInputContext);

  function handlePick(files: LocalFile[]): void {
    onPick(files);
    if (HAS_MOUSE) input?.focusInput();
  }

  return <AttachButton onPick={handlePick} />;
}
