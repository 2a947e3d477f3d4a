import {useTranslation} from 'react-i18next';

import {DO_NOT_CALL_DISPOSITION_ID, type Disposition} from '@domain';
import {ListGroup, ListRow, type ListRowProps} from '@shared/components';
import {joinDetails} from '@shared/utils';

interface DispositionListProps {
  dispositions: Disposition[];
  onEdit: (disposition: Disposition) => void;
}

function getIconProps({
  id,
  isArchived,
  isConversion,
}: Disposition): Pick<ListRowProps, 'icon' | 'tone'> {
  if (isArchived) {
    return {icon: 'archive-outline', tone: 'neutral'};
  }
  if (id === DO_NOT_CALL_DISPOSITION_ID) {
    return {icon: 'phone-off-outline', tone: 'danger'};
  }
  return isConversion ? {icon: 'trophy-outline', tone: 'success'} : {icon: 'tag-outline'};
}

export function DispositionList({dispositions, onEdit}: DispositionListProps) {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {dispositions.map(disposition => (
        <ListRow
          key={disposition.id}
          {...getIconProps(disposition)}
          title={disposition.label}
          subtitle={joinDetails(
            disposition.isConversion && t('workspace.dispositions.isConversion'),
            disposition.id === DO_NOT_CALL_DISPOSITION_ID &&
              t('workspace.dispositions.doNotCallHint'),
          )}
          onPress={() => onEdit(disposition)}
        />
      ))}
    </ListGroup>
  );
}
