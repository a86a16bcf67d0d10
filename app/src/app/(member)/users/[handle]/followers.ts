export { FollowersScreen as default } from '@/screens/follows/FollowsScreen';
