import type { ReactElement } from 'react';

import { SectionHeading } from '@/ui/section-heading';
import { Text } from '@/ui/text';
import { useIsLargeFont } from '@/ui/use-is-large-font';

import { AdvisoryRow, UndatedAdvisoryRow } from './advisory-rows';
import { DayOffRow } from './day-off-row';
import { HolidayRow } from './holiday-row';
import type { ListItem } from './list-items';

/** Labels the column of switches. At a large font scale each switch has its own label instead. */
function IgnoredColumnLabel(): ReactElement | null {
  if (useIsLargeFont()) return null;
  return (
    <Text aria-hidden variant="caption" color="textSecondary">
      Ignored
    </Text>
  );
}

export function ListItemView({ item }: { item: ListItem }): ReactElement {
  switch (item.type) {
    case 'heading':
      return <SectionHeading title={item.title} trailing={item.hasIgnoreSwitch && <IgnoredColumnLabel />} />;
    case 'holiday':
      return <HolidayRow holiday={item.holiday} position={item.position} />;
    case 'advisory':
      return <AdvisoryRow advisory={item.advisory} date={item.date} position={item.position} />;
    case 'undatedAdvisory':
      return <UndatedAdvisoryRow advisory={item.advisory} position={item.position} />;
    case 'dayOff':
      return <DayOffRow dayOff={item.dayOff} date={item.date} position={item.position} />;
  }
}
