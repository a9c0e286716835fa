export * from './baseLayer';
export * from './layerGeometry';
export * from './layerSize';
export * from './layerStack';
export * from './outlineExtent';
export * from './roomScale';
export * from './snapshots';
