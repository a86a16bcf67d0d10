export { GenreScreen as default } from '@/screens/genre/GenreScreen';
