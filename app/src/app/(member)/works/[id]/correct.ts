import { forModerators } from '@/components/shell/for-moderators';
import { CorrectWorkScreen } from '@/screens/work-form/CorrectWorkScreen';

export default forModerators(CorrectWorkScreen);
