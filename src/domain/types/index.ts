export * from './area';
export * from './calculation';
export * from './common';
export * from './company';
export * from './overview';
export * from './project';
export * from './quote';
export * from './settings';
