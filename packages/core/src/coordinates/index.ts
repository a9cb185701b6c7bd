export * from './readCoordinates';
