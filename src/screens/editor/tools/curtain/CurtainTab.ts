import type { ReactNode } from 'react';
import type { PricedRow } from '../../../../domain/pricing/pricedRow';

/** What one tab of the Curtain tool shows. */
export interface CurtainTab {
  /** Chips that select a section of the tab. */
  chips: ReactNode;
  content: ReactNode;
  /** Under `content` on a phone. A tablet shows it beside `content`, or else the opening slider. */
  slider?: ReactNode;
  /** Replaces the corner handles on the photo. */
  handles?: ReactNode;
  /** The part whose price a tablet shows. Defaults to the main fabric. */
  estimateRole?: PricedRow['role'];
}
