import {useEffect, useState} from 'react';
import type {Identity} from '../../city/people';
import {askDesk} from '../../desk/client';
import {phonePath} from '../phoneAddress';
import type {Remote} from '../remote';
import {attempt} from './desk';

interface PagePhone {
  title: string;
  path: string | undefined;
  /** Null until the phone's page has loaded. */
  remote: Remote | null;
  onLoad(frame: HTMLIFrameElement): void;
}

/** A phone starts out signed in as its first login, and after that as it was left. */
export function usePhone(
  runId: string,
  title: string,
  first: Identity,
): PagePhone {
  const id = `${runId}-${first.role}`;
  const [path, setPath] = useState<string>();
  const [remote, setRemote] = useState<Remote | null>(null);

  useEffect(() => {
    attempt(askDesk('openLink', id).then(link => setPath(phonePath(id, link))));
  }, [id]);

  function onLoad(frame: HTMLIFrameElement): void {
    const loaded = frame.contentWindow?.remote ?? null;
    setRemote(loaded);
    if (loaded && !sessionStorage.getItem(id)) {
      attempt(
        loaded.signInAs(first).then(() => sessionStorage.setItem(id, 'used')),
      );
    }
  }

  return {title, path, remote, onLoad};
}
