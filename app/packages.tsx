export { PackagesScreen as default } from '@/components/packaging/PackagesScreen';
