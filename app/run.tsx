export { RunScreen as default } from '@/components/run/RunScreen';
