export { NewListScreen as default } from '@/screens/list-editor/NewListScreen';
