import { Accounts } from './accounts/accounts';
import { EmailSignIn } from './accounts/emailSignIn';
import { Sessions } from './accounts/sessions';
import { Cities } from './catalog/cities';
import { Crews } from './catalog/crews';
import { Djs } from './catalog/djs';
import { Parties } from './catalog/parties';
import { PartyEditor } from './catalog/partyEditor';
import { Rooms } from './catalog/rooms';
import type { Context } from './context';
import { CheckIns } from './crowd/checkIns';
import { RoomBoard } from './crowd/roomBoard';
import { RoomImporter } from './import/importRooms';
import { NoticeMail } from './vibes/noticeMail';
import { Notices } from './vibes/notices';
import { Unsubscribe } from './vibes/unsubscribe';
import { Vibes } from './vibes/vibes';

export type Services = ReturnType<typeof createServices>;

/** The order here is also the order in which services hear of a change. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- it defines `Services`
export function createServices(context: Context) {
  const cities = new Cities(context);
  const accounts = new Accounts(context, cities);
  const sessions = new Sessions(context, accounts);
  const emailSignIn = new EmailSignIn(context, sessions);

  const rooms = new Rooms(context, cities);
  const roomImporter = new RoomImporter(context, cities);
  const crews = new Crews(context, cities);
  const djs = new Djs(context, cities);
  const parties = new Parties(context, cities);
  const partyEditor = new PartyEditor(context, parties);

  const vibes = new Vibes(context, parties);
  const notices = new Notices(context);
  const unsubscribe = new Unsubscribe(context, accounts);
  const noticeMail = new NoticeMail(context, unsubscribe);

  const board = new RoomBoard(context, cities, rooms, parties);
  const checkIns = new CheckIns(context, cities, board);

  return {
    ...context,
    cities,
    accounts,
    sessions,
    emailSignIn,
    rooms,
    roomImporter,
    crews,
    djs,
    parties,
    partyEditor,
    vibes,
    notices,
    unsubscribe,
    noticeMail,
    board,
    checkIns,
  };
}
