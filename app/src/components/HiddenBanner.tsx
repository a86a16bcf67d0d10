import type { ReactNode } from 'react';
import { Banner } from '@/ui/Banner';
import { ShieldIcon } from '@/ui/icons';

export const HiddenBanner = ({ hidden }: { hidden: boolean }): ReactNode =>
  hidden && <Banner icon={ShieldIcon} label="Hidden by moderation" detail="Only you can see it" />;
