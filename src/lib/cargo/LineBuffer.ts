export * from '../LineBuffer';
