export * from '../linearColor';
