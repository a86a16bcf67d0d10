export { RulesScreen as default } from '@/screens/about/AboutScreens';
