import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {counted} from '@domain/words';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {PhotoUploads} from '../model/usePhotoUploads';

/** A draft keeps only the photos that the server has, so leaving before then asks first. */
export function LeaveQuestion({uploads}: {uploads: PhotoUploads}): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const unsent = uploads.unsent.length;
  usePreventRemove(unsent > 0, ({data}) => setLeaving(data.action));
  return (
    <ConfirmSheet
      open={leaving !== null}
      onClose={() => setLeaving(null)}
      icon="image-sync-outline"
      title="Leave now?"
      message={
        unsent > 0
          ? `You would lose ${counted(unsent, 'photo')} not yet uploaded. All else is kept.`
          : 'Your photos have uploaded, and all is kept.'
      }
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
