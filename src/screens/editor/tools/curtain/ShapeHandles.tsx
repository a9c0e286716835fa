import type { ReactElement } from 'react';
import { setCurtainOutline } from '../../../../domain/curtain/outline';
import { MAX_OUTLINE_POINT_COUNT } from '../../../../domain/curtain/profile';
import type { CurtainLayer, PhotoPoint } from '../../../../domain/records';
import { OutlineHandles } from '../../overlay';

function getOutline(layer: CurtainLayer): PhotoPoint[] {
  'worklet';
  return layer.points;
}

export function ShapeHandles(): ReactElement {
  return (
    <OutlineHandles<CurtainLayer>
      testID="curtain-outline"
      getPolygon={getOutline}
      setPolygon={setCurtainOutline}
      maxPointCount={MAX_OUTLINE_POINT_COUNT}
    />
  );
}
