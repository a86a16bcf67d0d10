export { RecordsScreen as default } from '@/screens/records/RecordsScreen';
