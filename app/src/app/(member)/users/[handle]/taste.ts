export { TasteScreen as default } from '@/screens/taste/TasteScreen';
