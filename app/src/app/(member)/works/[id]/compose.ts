export { ComposeScreen as default } from '@/screens/compose/ComposeScreen';
