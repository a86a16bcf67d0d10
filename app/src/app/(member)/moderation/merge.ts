import { forModerators } from '@/components/shell/for-moderators';
import { MergeScreen } from '@/screens/merge/MergeScreen';

export default forModerators(MergeScreen);
