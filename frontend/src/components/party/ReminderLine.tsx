import { doorsTime, type Instant, reminderTime, type Vibe } from '@nightlife/core';
import type { ReactElement } from 'react';

import { READER_ZONE, useNow } from '@/hooks/useNow';
import { reminderClock, useReminderLead } from '@/hooks/useVibes';
import { useInterestQueue } from '@/store/interestQueue';
import { colors } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../Row';
import { Text } from '../Text';

interface LineProps {
  icon: IconName;
  words: string;
  color?: string;
}

function Line({ icon, words, color }: LineProps): ReactElement {
  return (
    <Row gap={6}>
      <Icon name={icon} size={14} color={color} />
      <Fill>
        <Text variant="detail" color={color}>
          {words}
        </Text>
      </Fill>
    </Row>
  );
}

function describe(
  { party, mark, reminderSentBy }: Vibe,
  reminderLeadMin: number,
  now: Instant,
): LineProps {
  if (party.status === 'cancelled')
    return { icon: 'close-circle', words: 'Cancelled, so no reminder', color: colors.live };
  if (reminderSentBy)
    return {
      icon: 'checkmark-circle',
      words: reminderSentBy === 'email' ? 'Reminder sent by email' : 'Reminder sent',
    };

  const at = reminderTime(party, mark, { reminderLeadMin });
  if (at === null)
    return { icon: 'notifications-off', words: 'Too late for a reminder', color: colors.muted };
  return {
    icon: 'notifications',
    words: `Reminder ${at > now ? 'at' : 'was due at'} ${reminderClock(at, party)}`,
  };
}

/** The truth about one party's reminder. */
export function ReminderLine({ vibe }: { vibe: Vibe }): ReactElement {
  const { party, movedFrom } = vibe;
  const isWaiting = useInterestQueue(({ choices }) =>
    choices.some((choice) => choice.party.id === party.id),
  );
  return (
    <>
      <Line {...describe(vibe, useReminderLead(), useNow())} />
      {movedFrom?.doorsAt && (
        <Line
          icon="swap-horizontal"
          color={colors.warning}
          words={`Doors moved from ${doorsTime({ ...party, doorsAt: movedFrom.doorsAt }, READER_ZONE)}`}
        />
      )}
      {movedFrom?.roomName && (
        <Line
          icon="swap-horizontal"
          color={colors.warning}
          words={`Moved from ${movedFrom.roomName}`}
        />
      )}
      {isWaiting && <Line icon="sync" color={colors.muted} words="Waiting to sync" />}
    </>
  );
}
