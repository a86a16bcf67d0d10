import { forModerators } from '@/components/shell/for-moderators';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';

export default forModerators(ModerationScreen);
