import {REGION} from '@domain/contract/callables';
import {ports} from '../ports/ports';

interface Post {
  name: string;
  data: unknown;
  token: string | undefined;
  timeout: number;
  /** How much has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
}

/**
 * Calls a callable by its documented protocol, and settles as `httpsCallable`
 * does. That uses `fetch`, which tells nothing of an upload on its way.
 */
export async function postWithProgress<Result>(
  post: Post,
): Promise<{data: Result}> {
  const {
    options,
    functionsUrl = `https://${REGION}-${options.projectId}.cloudfunctions.net`,
  } = ports().backend;
  const request = new XMLHttpRequest();
  await new Promise(resolve => {
    request.open('POST', `${functionsUrl}/${post.name}`);
    request.setRequestHeader('Content-Type', 'application/json');
    request.setRequestHeader('Authorization', `Bearer ${post.token}`);
    request.timeout = post.timeout;
    request.upload.onprogress = ({loaded, total}) =>
      post.onProgress(loaded / total);
    request.onloadend = resolve;
    request.send(JSON.stringify({data: post.data}));
  });
  const {result, error} = JSON.parse(request.responseText);
  if (error) {
    throw Object.assign(new Error(), error);
  }
  return {data: result};
}
