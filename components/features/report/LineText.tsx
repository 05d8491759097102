import type { ReactElement } from 'react';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Text } from '@/components/primitives/display/Text';
import { keepUnitsTogether } from '@/lib/domain/text/line-breaks';
import { NOT_RECORDED, type ReportLine } from '@/lib/reports/report-model';

interface LineTextProps {
  line: ReportLine;
  /** `text-lg` is large enough to read aloud at arm's length. */
  size: 'text-base' | 'text-lg';
}

/** A line's heading, text, figure and remark, as one paragraph. */
export function LineText({ line, size }: LineTextProps): ReactElement {
  const { heading, text, figure, getLiveFigure, remark } = line;
  const figureClasses = `${size} font-bold`;
  return (
    <Text color={text === NOT_RECORDED ? 'muted' : 'foreground'} className={`shrink grow ${size}`}>
      {heading ? <Text color="muted" className="text-sm">{`${heading}: `}</Text> : null}
      {text && keepUnitsTogether(text)}
      {text && figure ? ' ' : null}
      {getLiveFigure && <ClockText className={figureClasses} getText={getLiveFigure} />}
      {figure && !getLiveFigure ? (
        <Text className={figureClasses}>{keepUnitsTogether(figure)}</Text>
      ) : null}
      {remark ? (
        <Text color="muted" className="text-sm">{` ${keepUnitsTogether(remark)}`}</Text>
      ) : null}
    </Text>
  );
}
