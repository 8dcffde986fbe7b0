import type { ReactNode } from 'react';
import { EntryRow } from '../message/EntryRow';
import { MessageRow } from '../message/MessageRow';
import { SystemRow } from '../message/SystemRow';
import { DaySeparator, UnreadSeparator } from './Separators';
import type { TimelineRow } from './timeline-rows';

export function TimelineRowView({
  row,
  highlightedId,
}: {
  row: TimelineRow;
  highlightedId?: string;
}): ReactNode {
  switch (row.type) {
    case 'day':
      return <DaySeparator date={row.date} />;
    case 'unreadLine':
      return <UnreadSeparator />;
    case 'entry':
      return <EntryRow entry={row.entry} startsGroup={row.startsGroup} />;
    case 'message':
      if (row.message.kind === 'system') return <SystemRow message={row.message} />;
      return (
        <MessageRow
          message={row.message}
          startsGroup={row.startsGroup}
          isHighlighted={row.message.id === highlightedId}
        />
      );
  }
}
