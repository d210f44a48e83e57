export { MainTabs as default } from '@/components/layout/MainTabs';
