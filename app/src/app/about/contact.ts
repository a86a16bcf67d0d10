export { ContactScreen as default } from '@/screens/about/AboutScreens';
