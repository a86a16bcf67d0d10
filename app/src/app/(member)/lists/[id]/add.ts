export { AddToListScreen as default } from '@/screens/list-add/AddToListScreen';
