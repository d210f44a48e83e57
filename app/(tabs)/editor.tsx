export { EditorScreen as default } from '@/components/files/EditorScreen';
