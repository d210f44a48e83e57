export { DiffScreen as default } from '@/components/git/DiffScreen';
