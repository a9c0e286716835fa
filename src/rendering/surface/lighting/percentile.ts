export * from '../../percentile';
