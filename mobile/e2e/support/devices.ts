export interface Device {
  size: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

export const STANDARD_PHONE: Device = {
  size: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Device = {
  size: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};
