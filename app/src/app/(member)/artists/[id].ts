export { ArtistScreen as default } from '@/screens/artist/ArtistScreen';
