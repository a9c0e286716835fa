import type { ReactNode } from 'react';

/** One tab of a surface tool's sheet. */
export interface SurfaceTab {
  value: string;
  label: string;
  content: ReactNode;
  /** A row of chips above `content`, or in the header on a wide tablet. */
  accessory?: ReactNode;
  /** Sliders under `content`, or beside it on a tablet. */
  aside?: ReactNode;
  /** The gestures and handles over the photo. The default is the corner handles. */
  overlay?: ReactNode;
}
