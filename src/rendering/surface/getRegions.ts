import type { SurfaceLayer } from '../../domain/records';
import { getPanelRegions } from '../panel/panelRegions';
import { getHardFinishRegions } from './pattern/hardFinishRegions';
import type { Region } from './pattern/region';
import { getWallRegions } from './pattern/wallRegions';

export function getRegions(layer: SurfaceLayer): Region[] {
  switch (layer.kind) {
    case 'wall':
      return getWallRegions(layer);
    case 'panel':
      return getPanelRegions(layer);
    default:
      return getHardFinishRegions(layer);
  }
}
