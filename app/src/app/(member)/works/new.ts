export { AddWorkScreen as default } from '@/screens/work-form/AddWorkScreen';
