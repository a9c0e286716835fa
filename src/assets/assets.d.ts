/** What the bundler gives for an imported image or font: an opaque reference to the asset. */
type BundledAsset = number;

declare module '*.jpg' {
  const asset: BundledAsset;
  export default asset;
}

declare module '*.png' {
  const asset: BundledAsset;
  export default asset;
}

declare module '*.webp' {
  const asset: BundledAsset;
  export default asset;
}

declare module '*.ttf' {
  const asset: BundledAsset;
  export default asset;
}
