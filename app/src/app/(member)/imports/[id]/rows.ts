export { ImportRowsScreen as default } from '@/screens/import/ImportRowsScreen';
