export * from './camera';
export * from './homography';
export * from './point';
export * from './polygon';
export * from './quad';
