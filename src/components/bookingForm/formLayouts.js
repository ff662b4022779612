// What the booking form shows for each type: sections of rows of field names, essentials first.

const SCHEDULE_ROWS = [
  ['startDate', 'startTime'],
  ['startTz'],
  ['endDate', 'endTime'],
  ['endTz'],
  ['duration'],
];
const CLOSING_ROWS = [['travelers'], ['title'], ['notes']];

export const FORM_LAYOUTS = {
  flight: {
    essentialRows: [['flightNumber', 'airline'], ['fromIata', 'toIata'], ...SCHEDULE_ROWS],
    optionalRows: [['confirmationCode'], ['seats', 'baggage'], ...CLOSING_ROWS],
  },
  hotel: {
    essentialRows: [['name'], ['address'], ['checkIn', 'checkOut'], ['startTz'], ['duration']],
    optionalRows: [['checkInTime', 'checkOutTime'], ['confirmationCode'], ...CLOSING_ROWS],
  },
  train: {
    essentialRows: [['fromStation'], ['toStation'], ...SCHEDULE_ROWS],
    optionalRows: [
      ['operator', 'trainNumber'],
      ['coach', 'seats'],
      ['confirmationCode'],
      ...CLOSING_ROWS,
    ],
  },
  car: {
    essentialRows: [['company'], ['pickupPlace'], ['dropoffPlace'], ...SCHEDULE_ROWS],
    optionalRows: [['confirmationCode'], ...CLOSING_ROWS],
  },
};

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };
const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false };

export const TEXT_FIELD_PROPS = {
  flightNumber: { label: 'Flight number', placeholder: 'e.g. TP1351', ...CODE_INPUT },
  airline: { label: 'Airline', placeholder: 'Fills in for you', ...NAME_INPUT },
  seats: { label: 'Seats', placeholder: 'e.g. 12A, 12B', ...CODE_INPUT },
  baggage: { label: 'Baggage', placeholder: 'e.g. 23 kg' },
  name: {
    label: 'Name of the stay',
    placeholder: 'Hotel, flat or a friend’s place',
    ...NAME_INPUT,
  },
  address: { label: 'Address', placeholder: 'Street and city (optional)', ...NAME_INPUT },
  fromStation: { label: 'From station', placeholder: 'e.g. Lisboa Oriente', ...NAME_INPUT },
  toStation: { label: 'To station', placeholder: 'e.g. Porto Campanhã', ...NAME_INPUT },
  operator: { label: 'Operator', placeholder: 'e.g. Eurostar', ...NAME_INPUT },
  trainNumber: { label: 'Train number', placeholder: 'e.g. 9014', ...CODE_INPUT },
  coach: { label: 'Coach', placeholder: 'e.g. 4', ...CODE_INPUT },
  company: { label: 'Rental company', placeholder: 'Optional', ...NAME_INPUT },
  pickupPlace: {
    label: 'Pick-up place',
    placeholder: 'Airport, station or address',
    ...NAME_INPUT,
  },
  dropoffPlace: { label: 'Drop-off place', placeholder: 'Same as pick-up', ...NAME_INPUT },
  confirmationCode: { label: 'Confirmation code', placeholder: 'e.g. K7QP2M', ...CODE_INPUT },
  title: { label: 'Title', hint: 'Leave it empty to use the suggested one.' },
  notes: { label: 'Notes', placeholder: 'Everyone on the trip can read these', multiline: true },
};
