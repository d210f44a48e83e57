export { ConflictScreen as default } from '@/components/conflicts/ConflictScreen';
