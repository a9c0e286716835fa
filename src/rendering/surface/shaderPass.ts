export * from '../shaderPass';
