export { CornerHandles } from './CornerHandles';
export { DragHandle } from './DragHandle';
export { GestureSurface, type DragHandlers } from './GestureSurface';
export { LayerGestures } from './LayerGestures';
export { OutlineHandles } from './OutlineHandles';
export { OverlayLine, OverlayPolygon } from './OverlayLine';
export { SizeLabels } from './SizeLabels';
