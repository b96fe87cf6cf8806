import type {ComponentProps, ReactNode} from 'react';
import type {PhotoUploads} from '@/entities/photo/model/usePhotoUploads';
import {LeaveQuestion} from '@/entities/photo/ui/LeaveQuestion';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

interface Props extends ComponentProps<typeof Button> {
  uploads: PhotoUploads;
  error: string | null;
}

/** The footer of a form with photos. It waits for every photo, so that none is left behind. */
export function SubmitBar({uploads, error, ...button}: Props): ReactNode {
  const online = useOnline();
  const sent = uploads.keys.length;
  const all = sent + uploads.unsent.length;
  return (
    <>
      {!!error && <Notice tone="danger" message={error} />}
      {sent < all && (
        <>
          <Text variant="caption">
            {uploads.busy
              ? `Uploading photo ${sent + 1} of ${all}…`
              : 'A photo didn’t upload. Retry it or remove it to go on.'}
          </Text>
          <ProgressBar label="Photos uploaded" value={sent / all} />
        </>
      )}
      <Button {...button} disabled={!online || sent < all} />
      <LeaveQuestion uploads={uploads} />
    </>
  );
}
