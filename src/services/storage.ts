/** Synchronous device storage. `set` throws when the device rejects the write. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
};

/** Encrypted storage of one string, which holds the session's tokens. */
export type SecretStorage = {
  readSecret: () => Promise<string | null>;
  writeSecret: (secret: string) => Promise<void>;
  deleteSecret: () => Promise<void>;
};
