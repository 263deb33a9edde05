import { useDialogs } from '../contexts/DialogContext';
import type { SourceEstimate } from '../domain/types';

interface ReplacementPrompt {
  title: string;
  message: string;
  canKeepBoth: boolean;
}

/** Resolves to the estimates to replace, which are all or none of `overlapping`, or to null when cancelled. */
export function useReplacementPrompt(): (
  overlapping: SourceEstimate[],
  prompt: ReplacementPrompt,
) => Promise<SourceEstimate[] | null> {
  const { showDialog } = useDialogs();

  return async (overlapping, { canKeepBoth, ...texts }) => {
    if (overlapping.length === 0) {
      return [];
    }
    const cancel = { label: 'Cancel', variant: 'secondary' } as const;
    const keepBoth = { label: 'Keep both', variant: 'secondary' } as const;
    const replace = { label: 'Replace', variant: 'primary' } as const;
    // Three buttons are stacked, with the main one on top.
    const buttons = canKeepBoth
      ? [replace, keepBoth, cancel]
      : [cancel, replace];
    const buttonIndex = await showDialog({ ...texts, buttons });
    if (buttonIndex === buttons.indexOf(replace)) {
      return overlapping;
    }
    return buttonIndex === buttons.indexOf(keepBoth) ? [] : null;
  };
}
