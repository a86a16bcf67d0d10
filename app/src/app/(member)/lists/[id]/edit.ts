export { EditListScreen as default } from '@/screens/list-editor/EditListScreen';
