import {useState, type ReactNode} from 'react';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Notice} from '@/shared/ui/Notice';

interface Props {
  saved: boolean;
  onDiscard: () => void;
}

export function RestoredDraft({saved, onDiscard}: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  if (saved) {
    return (
      <Notice
        tone="warning"
        message="This car is saved already, so saving again changes its listing."
        action={{label: 'Add another car', onPress: onDiscard}}
      />
    );
  }
  return (
    <>
      <Notice
        icon="content-save-edit-outline"
        message="This is how you left it. It isn’t saved yet."
        action={{label: 'Discard changes', onPress: () => setAsking(true)}}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="undo-variant"
        title="Discard your changes?"
        message="What you typed and added since the last save goes for good."
        confirmLabel="Discard"
        onConfirm={onDiscard}
      />
    </>
  );
}
