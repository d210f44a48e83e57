export * from '../paths';
