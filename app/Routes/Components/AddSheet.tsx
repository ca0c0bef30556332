import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface AddSheetProps {
  isVisible: boolean;
  onClose(): void;
  onAddCity(): void;
  onAddReminder(): void;
}

export function AddSheet(props: AddSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={props.isVisible} onClose={props.onClose} title={t('common.add')}>
      <ListGroup>
        <ListRow
          icon={Globe}
          title={t('common.addCity')}
          trailingIcon={ChevronRight}
          onPress={props.onAddCity}
        />
        <ListRow
          icon={BellPlus}
          title={t('common.newReminder')}
          trailingIcon={ChevronRight}
          onPress={props.onAddReminder}
        />
      </ListGroup>
    </Sheet>
  );
}
