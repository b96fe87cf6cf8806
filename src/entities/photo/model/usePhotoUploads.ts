import {uniq} from 'es-toolkit';
import {useLayoutEffect, useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import type {PhotoPurpose} from '@domain/photo';
import {messageOf} from '@/shared/actions/failure';
import {call} from '@/shared/firebase/call';
import type {PhotoSource} from '@/shared/ports/camera';
import {pickPhotos} from './pickPhotos';

interface Options {
  purpose: PhotoPurpose;
  orderId?: string | null;
  /** With 1, a new photo replaces the old. */
  most: number;
  /** The photos that the server has: the form's value. */
  keys: readonly string[];
  onChange: (keys: string[]) => void;
}

export interface Upload {
  key: string;
  dataUrl: string;
  /** How much has been sent, from 0 to 1. */
  progress: number;
  /** Null while it is on its way. */
  error: string | null;
}

export interface PhotoUploads extends Pick<Options, 'keys' | 'most'> {
  /** Those that the server doesn't have yet. */
  unsent: Upload[];
  busy: boolean;
  /** How many more may be picked. */
  room: number;
  /** What went wrong with the last pick. */
  fault: string | null;
  pick: (source: PhotoSource) => Promise<void>;
  retry: (upload: Upload) => void;
  remove: (key: string) => void;
  putFirst: (key: string) => void;
}

export function usePhotoUploads({
  purpose,
  orderId = null,
  most,
  keys,
  onChange,
}: Options): PhotoUploads {
  const [unsent, setUnsent] = useState<Upload[]>([]);
  const [fault, setFault] = useState<string | null>(null);
  const removed = useRef(new Set<string>());
  // One at a time keeps the photos in order, and suits a weak network.
  const queue = useRef(Promise.resolve());
  const latest = useRef({keys, onChange});
  useLayoutEffect(() => {
    latest.current = {keys, onChange};
  });

  function setKeys(next: string[]): void {
    latest.current.keys = next;
    latest.current.onChange(next);
  }

  const drop = (key: string): void =>
    setUnsent(all => all.filter(each => each.key !== key));

  const update = (key: string, change: Partial<Upload>): void =>
    setUnsent(all =>
      all.map(each => (each.key === key ? {...each, ...change} : each)),
    );

  async function send({key, dataUrl}: Upload): Promise<void> {
    const wanted = (): boolean => !removed.current.has(key);
    if (wanted()) {
      await call(
        'uploadPhoto',
        {photoKey: key, purpose, orderId, dataUrl},
        progress => update(key, {progress}),
      );
    }
    if (wanted()) {
      setKeys([...latest.current.keys, key].slice(-most));
      drop(key);
    }
  }

  function enqueue(upload: Upload): void {
    update(upload.key, {progress: 0, error: null});
    queue.current = queue.current
      .then(() => send(upload))
      .catch(error => update(upload.key, {error: messageOf(error)}));
  }

  const room = most - unsent.length - (most === 1 ? 0 : keys.length);

  return {
    keys,
    most,
    unsent,
    room,
    fault,
    busy: unsent.some(upload => upload.error === null),
    retry: enqueue,
    async pick(source) {
      const picked = await pickPhotos(source, room);
      const added = picked.photos.map(dataUrl => ({
        key: uuid(),
        dataUrl,
        progress: 0,
        error: null,
      }));
      setFault(picked.fault);
      setUnsent(all => [...all, ...added]);
      added.forEach(enqueue);
    },
    putFirst: key => setKeys(uniq([key, ...keys])),
    remove(key) {
      setFault(null);
      removed.current.add(key);
      drop(key);
      setKeys(keys.filter(each => each !== key));
    },
  };
}
