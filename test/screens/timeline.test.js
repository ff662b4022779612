import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { buildFlight, buildHotel, buildTrain } from '../../dev/bookingBuilders.js';
import { MAIL_DOMAIN } from '../../dev/config.js';
import { seedFlightStatus } from '../../dev/seedFlightStatus.js';
import { addDays, addMinutes } from '../../functions/domain/time.js';
import { getDeviceDate } from '../../src/utils/clock.js';
import { admin } from '../support/emulators.js';
import { openTrip, waitForDocuments } from './support/bookingFormSteps.js';
import { pressButton, waitForTextToDisappear } from './support/renderApp.js';

const getDate = (dayOffset) => addDays(getDeviceDate(), dayOffset);
const getInstant = (minuteOffset) => addMinutes(new Date().toISOString(), minuteOffset);
const queryButton = (name) => screen.queryByRole('button', { name });

async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

describe('timeline', () => {
  test('the empty state copies the forwarding address', async () => {
    const { trip } = await openTrip();

    await pressButton(/Show forwarding address/);

    await expectText('Forwarding address copied');
    expect(setStringAsync).toHaveBeenLastCalledWith(`${trip.inboxAlias}@${MAIL_DOMAIN}`);
  });

  test('a live delay reaches the card and Up next', async () => {
    const { bookings } = await openTrip({
      bookings: [buildFlight({ startAt: getInstant(90), endAt: getInstant(250) })],
    });
    await expectText('Status unknown');

    await seedFlightStatus(admin, bookings[0]);

    await expectText('Gate A14');
    expect(screen.getAllByText('Delayed 25 min')).toHaveLength(2);
    expect(screen.getByText(/^Departs in 1 h 5\d min$/)).toBeOnTheScreen();
  });

  test('My plan hides another member’s flight and counts it', async () => {
    await openTrip({
      bookings: [
        buildFlight({ travelers: ['EXAMPLE/ANA MS'] }),
        buildFlight({ travelers: ['EXAMPLE/BEN MR'], flightNumber: 'IB574', fromIata: 'ORY' }),
      ],
    });
    await expectText('ORY');

    await pressButton('Whose plan: Everyone');
    await pressButton(/My plan/);

    await expectText('1 booking hidden');
    expect(screen.getByText('LHR')).toBeOnTheScreen();
    expect(screen.queryByText('ORY')).toBeNull();
  });

  test('an undated import is listed under "Needs review" and opens the form', async () => {
    const undated = { startLocal: null, endLocal: null, reviewState: 'needs_review' };
    await openTrip({ bookings: [buildTrain(undated)] });
    await expectText('Needs review');

    await pressButton(/No date found/);

    expect(await screen.findByDisplayValue('Lisboa Oriente')).toBeOnTheScreen();
  });

  test('the organizer deletes the trip after being told who loses it', async () => {
    const { trip } = await openTrip({ bookings: [buildHotel()] });
    await expectText('Casa Exemplo');

    await pressButton('Trip menu');
    await pressButton(/Delete trip/);
    await expectText(/1 booking.*Ben Example will lose it too/);
    await pressButton('Delete trip');

    await expectText('No trips yet');
    await waitForDocuments('bookings', trip, (bookings) => bookings.length === 0);
  });

  test('a member can leave the trip, but not edit or delete it', async () => {
    await openTrip({ isMember: true });

    await pressButton('Trip menu');

    await expectText('Leave trip');
    expect(queryButton(/Edit trip|Delete trip/)).toBeNull();
  });
});

describe('booking detail', () => {
  const buildStay = () =>
    buildHotel({ address: 'Rua da Graça 12', confirmationCode: 'H55012', source: 'email' });

  test('shows the source, copies the code and opens the address in maps', async () => {
    await openTrip({ bookings: [buildStay()] });
    await pressButton(/Check-in/);

    await pressButton('Copy confirmation code H55012');
    await pressButton('Open Rua da Graça 12 in maps');

    expect(screen.getByText('Email')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith('H55012');
    expect(openURL).toHaveBeenLastCalledWith('maps:?q=Rua%20da%20Gra%C3%A7a%2012');
  });

  test('a member cannot edit or delete the organizer’s booking', async () => {
    await openTrip({ bookings: [buildStay()], isMember: true });

    await pressButton(/Check-in/);

    await expectText('Ana Example');
    expect(queryButton(/Edit booking|Delete booking/)).toBeNull();
  });

  test('the organizer deletes a booking that someone else added', async () => {
    const { trip } = await openTrip({ bookings: [{ ...buildStay(), createdBy: 'former-member' }] });
    await pressButton(/Check-in/);
    await expectText('Former member');

    await pressButton('Delete booking');
    await pressButton('Delete');

    await expectText('Add your first booking');
    await waitForDocuments('bookings', trip, ([booking]) => booking.deletedAt);
  });

  test('says so when the booking is deleted while it is open', async () => {
    const { bookings } = await openTrip({ bookings: [buildStay()], isMember: true });
    await pressButton(/Check-in/);

    await admin.firestore.doc(`bookings/${bookings[0].id}`).delete();

    await expectText('This booking was deleted');
  });

  test('an unknown flight status shows the last known state and its time', async () => {
    const { bookings } = await openTrip({ bookings: [buildFlight()] });
    await pressButton(/LHR/);

    await seedFlightStatus(admin, bookings[0], {
      state: 'unknown',
      lastKnownState: 'delayed',
      fetchedAt: getInstant(-150),
    });

    await expectText('Last known: Delayed 25 min');
    expect(screen.getByText('Status unknown · 2 h ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('was 07:20')).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  const oneNight = { startDate: getDate(10), endDate: getDate(11) };
  const isDismissed = ([warning]) => warning?.dismissed;

  test('the organizer dismisses a warning and restores it', async () => {
    const { trip } = await openTrip(oneNight);
    await pressButton('1 night with nowhere to stay');

    await pressButton('Dismiss');
    await expectText('All clear');
    await waitForDocuments('warnings', trip, isDismissed);

    await pressButton('Restore');
    await waitForTextToDisappear('All clear');
    await waitForDocuments('warnings', trip, (warnings) => !isDismissed(warnings));
  });

  test('a member cannot dismiss, and "Add a stay" prefills the run of missing nights', async () => {
    await openTrip({ startDate: '2099-05-03', endDate: '2099-05-06', isMember: true });
    await pressButton('3 nights with nowhere to stay');
    expect(await screen.findAllByText('Missing night')).toHaveLength(3);
    expect(queryButton('Dismiss')).toBeNull();

    await pressButton('Add a stay');

    expect(
      await screen.findByRole('button', { name: /^Check-in date:.* 3 May/ }),
    ).toBeOnTheScreen();
    expect(queryButton(/^Check-out date:.* 6 May/)).toBeOnTheScreen();
  });

  test('a warning opens its bookings', async () => {
    const laterStay = { name: 'Hostal Ejemplo', checkIn: '2027-05-05', checkOut: '2027-05-07' };
    await openTrip({ bookings: [buildHotel(), buildHotel({ ...laterStay, notes: 'Top floor' })] });
    await pressButton('1 thing to check');
    await expectText('Overlapping stays');

    await pressButton(/Hostal Ejemplo/);

    await expectText('Top floor');
  });
});
