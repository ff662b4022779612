import { load } from 'cheerio';
import { FUNCTIONS_URL } from '../../../dev/config.js';
import { seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { renderInvalidInvitePage } from '../../../functions/src/trips/invitePageHtml.js';
import { admin } from '../../support/emulators.js';

function fetchPath(path, options) {
  return fetch(`${FUNCTIONS_URL}/serveInvitePage${path}`, options);
}

async function fetchInvitePage({ displayName = 'Ana', ...fields } = {}) {
  const trip = await seedTrip(admin, {
    organizer: await seedUser(admin, { displayName }),
    ...fields,
  });
  const response = await fetchPath(`/join/${trip.inviteToken}`);
  return { trip, response, $: load(await response.text()) };
}

test('shows the trip and links to the app', async () => {
  const { trip, response, $ } = await fetchInvitePage({
    startDate: '2027-05-03',
    endDate: '2027-05-06',
  });
  expect(response.status).toBe(200);
  expect($('h1').text()).toBe('Lisbon');
  expect($('main').text()).toContain('3–6 May 2027');
  expect($('a').attr('href')).toBe(`fellowfare://join/${trip.inviteToken}`);
});

test('keeps the token out of caches and referrers, and allows no script', async () => {
  const { response } = await fetchInvitePage();
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test.each(['<script>', '"; DROP', '</title>"><script>alert(1)</script>', "&amp; $& '"])(
  'the name %s stays text',
  async (name) => {
    const { $ } = await fetchInvitePage({ name, displayName: name });
    expect($('script')).toHaveLength(0);
    expect($('h1').text()).toBe(name);
    expect($('bdi').text()).toBe(name);
    expect($('title').text()).toBe(`Join ${name} · Fellowfare`);
    expect($('meta[property="og:title"]').attr('content')).toBe(`Join ${name}`);
  },
);

test.each([`/join/${'0'.repeat(32)}`, '/join/%3Cscript%3E', '/join/'])(
  '%s is not a valid invite',
  async (path) => {
    const response = await fetchPath(path);
    expect(response.status).toBe(404);
    expect(load(await response.text())('h1').text()).toBe('This invite is no longer valid.');
  },
);

test('links only to the configured stores', () => {
  const playStoreUrl = 'https://store.example.com/details?id=app.fellowfare&hl=en';
  const $ = load(renderInvalidInvitePage({ appLinks: { appStoreUrl: null, playStoreUrl } }));
  expect(
    $('a')
      .toArray()
      .map(({ attribs }) => attribs.href),
  ).toEqual([playStoreUrl]);
});

test('serves the app-link files as JSON', async () => {
  const { appleAppId, androidPackage } = admin.config.appLinks;
  const apple = await fetchPath('/.well-known/apple-app-site-association');
  const android = await fetchPath('/.well-known/assetlinks.json');
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: [appleAppId], components: [{ '/': '/join/*' }] },
  ]);
  expect(await android.json()).toMatchObject([{ target: { package_name: androidPackage } }]);
});

test('refuses a POST', async () => {
  expect((await fetchPath('/join/token', { method: 'POST' })).status).toBe(405);
});
