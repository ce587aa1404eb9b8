export type Haptics = {
  playSelection: () => void;
  playSuccess: () => void;
  playError: () => void;
};
