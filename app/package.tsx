export { PackageFormScreen as default } from '@/components/packaging/PackageFormScreen';
