import type { UploadRequest, UploadResponse } from './network';

/** Implements `Network.upload` for a ready body. It uses XMLHttpRequest because fetch reports no upload progress. */
export function sendFormData(
  formData: FormData,
  { method, url, headers, signal, onProgress }: Omit<UploadRequest, 'fields' | 'files'>,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`Upload aborted: ${method} ${url}`));
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    signal.addEventListener('abort', abortRequest);
    request.onloadend = () => signal.removeEventListener('abort', abortRequest);
    request.onload = () => resolve({ status: request.status, bodyText: request.responseText });
    request.onabort = rejectAsAborted;
    request.onerror = () => reject(new Error(`Upload failed: ${method} ${url}`));
    request.ontimeout = () => reject(new Error(`Upload timed out: ${method} ${url}`));
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        onProgress(loaded / total);
      }
    };

    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.send(formData);
  });
}
