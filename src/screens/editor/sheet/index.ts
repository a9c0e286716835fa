export { EstimateRow } from './EstimateRow';
export { LayerOptions } from './LayerOptions';
export { LiveSlider } from './LiveSlider';
export { ScrollRow } from './ScrollRow';
export { SizeFields } from './SizeFields';
export { ToolButtonRow, type ToolButton } from './ToolButtonRow';
export { ToolSheet } from './ToolSheet';
