export { RunTargetScreen as default } from '@/components/run/RunTargetScreen';
