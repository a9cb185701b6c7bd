export * from './file';
export * from './planImport';
