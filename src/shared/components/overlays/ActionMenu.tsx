import {useRef} from 'react';

import {Sheet, type SheetProps} from './Sheet';
import {ListRow, type ListRowProps} from '../lists/ListRow';

export interface MenuAction extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'isDestructive' | 'isDisabled'
> {
  label: string;
  description?: string;
  onPress: () => void;
}

interface ActionMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: MenuAction[];
}

/** Runs the chosen action after the sheet has closed, so the action may present another modal. */
export function ActionMenu({actions, ...sheetProps}: ActionMenuProps) {
  const pendingAction = useRef<() => void>(null);

  function runPendingAction() {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return (
    <Sheet {...sheetProps} layout="rows" onClosed={runPendingAction}>
      {actions.map(({label, description, onPress, ...rowProps}) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          subtitle={description}
          hasChevron={false}
          onPress={() => {
            pendingAction.current = onPress;
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
