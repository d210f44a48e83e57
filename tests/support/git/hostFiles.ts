export * from './hostGit';
