export { CloneScreen as default } from '@/components/transfer/CloneScreen';
