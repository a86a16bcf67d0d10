import { NewReport, type ReportTarget } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { report } from '@/data/writes/people';
import { showToast } from '@/device/toast';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { FormText } from '@/ui/forms/FormText';
import { FlagIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import type { MenuItem } from '@/ui/sheets/menu';
import { closeSheet, openSheet } from '@/ui/sheets/sheet';
import { useDraftForm } from './forms/draft-form';

const USUAL_REASONS = ['Spam', 'Harassment or hate', 'Unmarked spoiler'];
const WORK_REASONS = ['Duplicate', 'Wrong details', 'Not a real work'];

export const reportItem = (targetType: ReportTarget, targetId: string): MenuItem => ({
  label: 'Report',
  icon: FlagIcon,
  onPress: () =>
    openSheet(
      `Report this ${targetType === 'user' ? 'profile' : targetType}`,
      <ReportForm targetType={targetType} targetId={targetId} />,
    ),
});

function ReportForm(target: { targetType: ReportTarget; targetId: string }): ReactNode {
  const form = useDraftForm({
    draftKey: `report/${target.targetId}`,
    schema: NewReport.pick({ reason: true }),
    initial: { reason: '' },
    send: ({ reason }) => report({ ...target, reason }),
    onSent() {
      closeSheet();
      showToast('Thank you. A moderator will look at it');
    },
  });
  return (
    <View style={[layout.gutter, layout.stack]}>
      <View style={layout.wrap}>
        {(target.targetType === 'work' ? WORK_REASONS : USUAL_REASONS).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() =>
              form.setValue('reason', `${reason}. ${form.getValues('reason')}`, {
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
      <FormText
        form={form}
        name="reason"
        label="What is wrong?"
        hint="Only moderators see who reported it"
        multiline
      />
      <Button label="Send report" needsNetwork onPress={form.submit} />
    </View>
  );
}
