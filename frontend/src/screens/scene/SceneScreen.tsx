import type { Range } from '@nightlife/core';
import { type ReactElement, useState } from 'react';

import { List } from '@/components/List';
import { PartyCard } from '@/components/party/PartyCard';
import { TabScreen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Awaiting, EmptyState } from '@/components/States';
import { itemsOf, loadMore } from '@/hooks/usePagedList';
import { useParties } from '@/hooks/useParties';

const RANGE_OPTIONS = [
  { value: 'tonight', label: 'Tonight' },
  { value: 'this-week', label: 'This\nweek' },
  { value: 'next-week', label: 'Next\nweek' },
  { value: 'this-month', label: 'This\nmonth' },
] as const;

export function SceneScreen(): ReactElement {
  const [range, setRange] = useState<Range>('tonight');
  const parties = useParties(range);
  return (
    <TabScreen>
      <List
        data={itemsOf(parties)}
        keyExtractor={(party) => party.id}
        row={(party) => <PartyCard party={party} />}
        header={<Segments options={RANGE_OPTIONS} value={range} onChange={setRange} />}
        empty={
          parties.data ? (
            <EmptyState
              icon="calendar-outline"
              title="Nothing listed"
              message="Try other nights, or another city."
            />
          ) : (
            <Awaiting query={parties} height={120} />
          )
        }
        onRefresh={parties.refetch}
        onEndReached={() => loadMore(parties)}
      />
    </TabScreen>
  );
}
