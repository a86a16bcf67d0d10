import { useTransition, type ReactNode } from 'react';
import { downloadData } from '@/data/writes/account';
import { DownloadIcon } from '@/ui/icons';
import { Row } from '@/ui/Row';

export function DownloadRow(): ReactNode {
  const [packing, startPacking] = useTransition();
  return (
    <Row
      label="Download my data"
      detail={packing ? 'Packing it…' : 'Everything you made, as a ZIP file'}
      icon={DownloadIcon}
      disabled={packing}
      onPress={() => startPacking(async () => void (await downloadData()))}
    />
  );
}
