import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { getNextZoneTransition } from '@Domain/zoneDetails';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import Equal from 'lucide-react-native/icons/equal';
import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { formatOffsetDifference, formatTransition, formatZoneLabel } from './citySheetText';

interface ZoneDetailsProps {
  timeZone: string;
  instant: number;
  offsetDifferenceMinutes: number;
}

export function ZoneDetails(props: ZoneDetailsProps): ReactElement {
  const { timeZone, instant, offsetDifferenceMinutes } = props;
  const formatter = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const transition = getNextZoneTransition(timeZone, instant, now);
  const transitionIcon = transition && (transition.shiftMinutes > 0 ? RotateCw : RotateCcw);

  return (
    <ListGroup>
      <ListRow
        icon={Globe}
        title={formatZoneLabel(formatter, timeZone, instant)}
        description={formatOffsetDifference(formatter, offsetDifferenceMinutes)}
      />
      <ListRow icon={transitionIcon ?? Equal} title={formatTransition(formatter, transition)} />
    </ListGroup>
  );
}
