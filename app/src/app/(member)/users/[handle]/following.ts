export { FollowingScreen as default } from '@/screens/follows/FollowsScreen';
