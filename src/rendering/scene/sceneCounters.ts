/** Counts the renderer's expensive work, so that tests can detect leaks and repeated work. */
export const sceneCounters = {
  liveImageCount: 0,
  decodedImageCount: 0,
  derivedImageCount: 0,
  derivedValueCount: 0,
  compiledShaderCount: 0,
};
