import NetInfo from '@react-native-community/netinfo';
import type { Network, UploadRequest } from '../network';
import { sendFormData } from '../sendFormData';

function buildFormData({ fields, files }: UploadRequest): FormData {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) {
    formData.append(fieldName, value);
  }
  for (const [fieldName, { uri, name, mimeType }] of Object.entries(files)) {
    formData.append(fieldName, { uri, name, type: mimeType });
  }
  return formData;
}

export function createNativeNetwork(): Network {
  // NetInfo otherwise polls a Google server on iOS. The app's own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch,
    upload: request => sendFormData(buildFormData(request), request),
    // isConnected is null while the state is unknown, and a request is then worth attempting.
    subscribeToConnectivity: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
