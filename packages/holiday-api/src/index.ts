export * from './city-list';
export * from './schemas';
