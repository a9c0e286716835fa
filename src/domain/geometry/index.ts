export * from './camera';
export * from './homography';
export * from './planePose';
export * from './point';
export * from './polygon';
export * from './quad';
