export interface DeviceProfile {
  label: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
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
