import type {ComponentType} from 'react';

import {ListRow, type ListRowProps} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

export interface SettingSheetProps {
  onClosed: () => void;
}

interface SheetRowProps extends Omit<ListRowProps, 'onPress'> {
  /** Mounted from the row's press until it calls onClosed. */
  sheet: ComponentType<SettingSheetProps>;
}

export function SheetRow({sheet: SettingSheet, ...rowProps}: SheetRowProps) {
  const {isOpen, open, close} = useDisclosure();
  return (
    <>
      <ListRow {...rowProps} subtitleLineCount={2} onPress={open} />
      {isOpen && <SettingSheet onClosed={close} />}
    </>
  );
}
