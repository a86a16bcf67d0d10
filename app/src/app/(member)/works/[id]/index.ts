export { WorkScreen as default } from '@/screens/work/WorkScreen';
