export { EditPostScreen as default } from '@/screens/compose/EditPostScreen';
