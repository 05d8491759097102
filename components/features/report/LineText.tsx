import type { ReactElement } from 'react';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { joinUnitsWithNoBreakSpace } from '@/lib/domain/text/line-breaks';
import { NOT_RECORDED, type ReportLine } from '@/lib/reports/report-model';

/** Large enough to read aloud at arm's length, and close enough to fit a handover on one screen. */
export const SPOKEN_TEXT_CLASSES = 'text-lg leading-[22px]';

interface LineTextProps {
  line: ReportLine;
  isSpoken?: boolean;
}

/** A line's heading, text, figure and remark, as one paragraph. */
export function LineText({ line, isSpoken = false }: LineTextProps): ReactElement {
  const { heading, text, figure, getLiveFigure, remark } = line;
  const size = isSpoken ? SPOKEN_TEXT_CLASSES : 'text-base';
  const figureClasses = `${size} font-bold`;
  return (
    <Text color={text === NOT_RECORDED ? 'muted' : 'foreground'} className={`shrink grow ${size}`}>
      {heading ? (
        <Text color="muted" className="text-sm leading-[22px]">{`${heading}: `}</Text>
      ) : null}
      {text && joinUnitsWithNoBreakSpace(text)}
      {text && figure ? ' ' : null}
      {getLiveFigure && <ClockText className={figureClasses} getText={getLiveFigure} />}
      {figure && !getLiveFigure ? (
        <Text className={figureClasses}>{joinUnitsWithNoBreakSpace(figure)}</Text>
      ) : null}
      {remark ? (
        <Text
          color="muted"
          className="text-sm leading-[22px]"
        >{` ${joinUnitsWithNoBreakSpace(remark)}`}</Text>
      ) : null}
    </Text>
  );
}
