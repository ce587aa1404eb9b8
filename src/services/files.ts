/** A file on the device that can be shown or uploaded. */
export type LocalFile = { uri: string; name: string; mimeType: string };

export type LocalImage = LocalFile & { widthPx: number; heightPx: number };

export type ImagePicker = {
  /** Resolves to null when the user cancels. */
  pickImage: (source: 'camera' | 'library') => Promise<LocalImage | null>;
};

export type RemoteFile = { url: string; name: string; mimeType: string };

export type FileSharing = {
  /** Downloads the file and opens the share sheet. Dismissing the sheet is not an error. */
  shareFile: (file: RemoteFile) => Promise<void>;
};
