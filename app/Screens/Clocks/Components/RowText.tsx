import { SPACING } from '@Constants/theme';
import type { DayPhase } from '@Domain/dayPhase';
import { getSkyTextColor } from '@Domain/sky/skyColors';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasureBlock } from '../hooks/useRowLayout';
import { DetailsBlock, NameBlock, PhaseBlock, TimeBlock } from './RowBlocks';

interface RowTextProps {
  name: string;
  /** Null selects the stacked layout. */
  nameScale: number | null;
  countryCode: string | null;
  captionIcon?: LucideIcon;
  caption: string;
  offsetLabel: string | null;
  dayDifference: number;
  phase: DayPhase;
  measureBlock: MeasureBlock;
}

/** The four text blocks of a row. The time comes from `RowMinuteContext`. */
export const RowText = memo(function RowText({
  name,
  nameScale,
  countryCode,
  captionIcon,
  caption,
  offsetLabel,
  dayDifference,
  phase,
  measureBlock,
}: RowTextProps): ReactElement {
  const isStacked = nameScale === null;
  const blockProps = { textColor: getSkyTextColor(phase), isStacked, measureBlock };
  const nameBlock = (
    <NameBlock name={name} scale={nameScale ?? 1} countryCode={countryCode} {...blockProps} />
  );
  const detailsBlock = (
    <DetailsBlock icon={captionIcon} caption={caption} offsetLabel={offsetLabel} {...blockProps} />
  );
  const timeBlock = <TimeBlock {...blockProps} />;
  const phaseBlock = <PhaseBlock phase={phase} dayDifference={dayDifference} {...blockProps} />;

  if (isStacked) {
    return (
      <>
        {nameBlock}
        {detailsBlock}
        {timeBlock}
        {phaseBlock}
      </>
    );
  }
  return (
    <>
      <View style={styles.line}>
        {nameBlock}
        {timeBlock}
      </View>
      <View style={styles.line}>
        {detailsBlock}
        {phaseBlock}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
