export interface DeviceProfile {
  label: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number; side?: number };
  /** The system text size, as a multiple of the default. */
  fontScale?: number;
}

export const DEVICE_PROFILES = {
  phone: {
    label: 'Phone',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  'small-phone': {
    label: 'Small phone',
    viewport: { width: 360, height: 740 },
    insets: { top: 24, bottom: 24 },
  },
  'narrow-phone': {
    label: 'Narrow phone',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  'landscape-phone': {
    label: 'Landscape phone',
    viewport: { width: 844, height: 390 },
    insets: { top: 0, bottom: 21, side: 47 },
  },
  'large-text-phone': {
    label: 'Phone, 200% text',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
  tablet: {
    label: 'Tablet',
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
  'portrait-tablet': {
    label: 'Portrait tablet',
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
} satisfies Record<string, DeviceProfile>;

export type DeviceName = keyof typeof DEVICE_PROFILES;
