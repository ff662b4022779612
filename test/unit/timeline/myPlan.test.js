import { buildFlight } from '../../../dev/bookingBuilders.js';
import { listMemberBookings } from '../../../functions/domain/myPlan.js';
import { buildView } from './buildView.js';

test.each([
  ['a name in ticket notation', ['EXAMPLE/ANA MS'], ['ana']],
  ['a name with a middle name', ['Ana Maria Example'], ['ana']],
  ['both members', ['Ana Example', 'EXAMPLE/BEN MR'], ['ana', 'ben']],
  ['no travelers', [], ['ana', 'ben']],
  ['a member and a guest', ['Ana Example', 'Zoe Guest'], ['ana']],
  ['no member, added by Ben', ['Benjamin Sample'], ['ben']],
])('a booking with %s is in the expected plans', (_, travelers, expectedUserIds) => {
  const view = buildView([buildFlight({ travelers, createdBy: 'ben' })]);
  const userIds = ['ana', 'ben'].filter((userId) => listMemberBookings(view, userId).length > 0);
  expect(userIds).toEqual(expectedUserIds);
});
