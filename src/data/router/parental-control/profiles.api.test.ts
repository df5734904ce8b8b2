import { startTestClient } from '../../../../dev/testing/test-client';
import { JONAS_PROFILE_ID, MIA_PROFILE_ID } from '../../../../dev/testing/test-family';
import { NEW_PROFILE_SETTINGS } from '../../../domain/parental-control/profile';
import { repeatForWeek } from '../../../domain/parental-control/time-plan';
import { fetchProfileSummaries } from './profile-list.api';
import { createProfile, deleteProfile, fetchAccessProfiles, updateProfile } from './profiles.api';

const NINETY_MINUTES = { budgetMinutes: repeatForWeek(90) };
const MIA_MACS = ['02:1A:2B:3C:00:16', '02:1A:2B:3C:00:15'];

const removeTimerScript = (html: string) => html.replace(/<script>.*<\/script>/, '');

async function startProfileTest(options?: Parameters<typeof startTestClient>[0]) {
  const { client, router } = await startTestClient(options);
  const family = router.parentalControl;
  const countWrites = () =>
    router.requests.findByName('kids_profileedit').filter(({ fields }) => fields.has('apply'))
      .length;
  return { client, router, family, mia: family.getProfileByName('Mia'), countWrites };
}

describe.each(['7590', '7490'] as const)('on a %s', profile => {
  test('returns a complete profile', async () => {
    const { client } = await startProfileTest({ profile });

    expect((await fetchAccessProfiles(client))[3]).toMatchObject({
      id: 'filtprof4101',
      routerId: 'router-1',
      name: 'Mia',
      dailyMinutes: 60,
      filterMode: 'blacklist',
      deviceMacs: MIA_MACS,
    });
  });

  test('changing 60 to 90 minutes leaves every other field unchanged', async () => {
    const { client, mia } = await startProfileTest({ profile });

    await updateProfile(client, MIA_PROFILE_ID, NINETY_MINUTES);

    expect(mia).toEqual({
      id: 'filtprof4101',
      name: 'Mia',
      time: 'limited',
      timerItems: ['0700;1;127', '2030;0;127'],
      budgetMinutes: [90, 90, 90, 90, 90, 90, 90],
      isBudgetShared: true,
      isGuestNetworkDenied: true,
      filterType: 'black',
      hasYouthProtection: true,
      blockedApplications: '3,7',
    });
  });

  test('creates a profile whose name has markup characters', async () => {
    const { client } = await startProfileTest({ profile });

    const created = await createProfile(client, { ...NEW_PROFILE_SETTINGS, name: 'Zoë & <"Bo">' });

    expect(created).toMatchObject({ id: 'filtprof5001', name: 'Zoë & <"Bo">', kind: 'personal' });
  });

  test('deletes a profile', async () => {
    const { client, family } = await startProfileTest({ profile });

    await deleteProfile(client, MIA_PROFILE_ID);

    expect(family.findProfile(MIA_PROFILE_ID)).toBeUndefined();
  });
});

test('lists profiles and their devices on 8.40, which has no form', async () => {
  const { client } = await startProfileTest({ profile: '5690' });

  expect((await fetchAccessProfiles(client))[3]).toMatchObject({
    name: 'Mia',
    dailyMinutes: undefined,
    deviceMacs: MIA_MACS,
  });
});

test('the fake router resets the fields that a write omits', async () => {
  const { client, mia } = await startProfileTest();

  await client.web.postData('write', {
    page: 'kids_profileedit',
    edit: MIA_PROFILE_ID,
    name: 'Mia',
    apply: '',
  });

  expect(mia).toMatchObject({
    time: 'unlimited',
    filterType: undefined,
    isGuestNetworkDenied: false,
    blockedApplications: '3,7',
  });
});

test.each([
  [{ name: 'Mia Sophie' }, { name: 'Mia Sophie' }],
  [{ isBudgetShared: false }, { isBudgetShared: false }],
  [{ filterMode: 'whitelist' as const }, { filterType: 'white' }],
  [{ filterMode: 'none' as const }, { filterType: undefined }],
])('the change %j alters only its own field', async (changes, expectedFields) => {
  const { client, mia } = await startProfileTest();
  const original = { ...mia };

  await updateProfile(client, MIA_PROFILE_ID, changes);

  expect(mia).toEqual({ ...original, ...expectedFields });
});

test('removing a shared budget also ends its sharing', async () => {
  const { client, mia } = await startProfileTest();
  const original = { ...mia };

  await updateProfile(client, MIA_PROFILE_ID, { budgetMinutes: repeatForWeek(1440) });

  expect(mia).toEqual({ ...original, budgetMinutes: undefined, isBudgetShared: false });
});

test('a shorter time plan leaves none of the old timer items', async () => {
  const { client, family } = await startProfileTest();

  await updateProfile(client, JONAS_PROFILE_ID, {
    timePlan: repeatForWeek([{ start: 480, end: 1260 }]),
  });

  expect(family.getProfileByName('Jonas').timerItems).toEqual(['0800;1;127', '2100;0;127']);
});

test('preserves a time plan with two windows a day', async () => {
  const { client, mia } = await startProfileTest();
  mia.timerItems = ['1400;1;127', '0800;0;127', '0700;1;127', '2400;0;127'];

  await updateProfile(client, MIA_PROFILE_ID, NINETY_MINUTES);

  expect(mia.timerItems).toEqual(['0000;0;127', '0700;1;127', '0800;0;127', '1400;1;127']);
});

test('rebuilds a time plan that the page lacks from the profile list', async () => {
  const { client, family, mia } = await startProfileTest();
  family.transformForm = removeTimerScript;

  await updateProfile(client, MIA_PROFILE_ID, NINETY_MINUTES);

  expect(mia.timerItems).toEqual(['0700;1;127', '2030;0;127']);
});

test.each([
  ['its time plan', removeTimerScript],
  ['the site filter control', (html: string) => html.replace('"parental"', '"webfilter"')],
  ['its second half', (html: string) => html.slice(0, html.indexOf('name="bpjm"'))],
])('refuses to write a form that lacks %s', async (_part, transformForm) => {
  const { client, family, countWrites } = await startProfileTest({ profile: '7490' });
  family.transformForm = transformForm;

  const write = updateProfile(client, MIA_PROFILE_ID, NINETY_MINUTES);

  await expect(write).rejects.toMatchObject({ code: 'unexpectedProfileForm' });
  expect(countWrites()).toBe(0);
});

test('does not recreate a profile that was deleted elsewhere', async () => {
  const { client, countWrites } = await startProfileTest();

  const write = updateProfile(client, 'filtprof999', { name: 'Lea' });

  await expect(write).rejects.toMatchObject({ code: 'unexpectedProfileForm' });
  expect(countWrites()).toBe(0);
});

test('reports a write that the router ignores', async () => {
  const { client } = await startProfileTest();

  const write = updateProfile(client, 'filtprof3', NINETY_MINUTES);

  await expect(write).rejects.toMatchObject({ code: 'writeNotApplied' });
});

test('does not repeat a write whose reply is lost', async () => {
  const { client, router, family, countWrites } = await startProfileTest();
  family.transformForm = html => {
    router.faults.inject('kids_profileedit', 'lostReply');
    return html;
  };

  const write = updateProfile(client, MIA_PROFILE_ID, NINETY_MINUTES);

  await expect(write).rejects.toMatchObject({ code: 'outcomeUnknown' });
  expect(countWrites()).toBe(1);
});

test('saves when the session expires between the read and the write', async () => {
  const { client, router, family, mia } = await startProfileTest();
  family.transformForm = html => {
    family.transformForm = String;
    router.expireSessions();
    return html;
  };

  await updateProfile(client, MIA_PROFILE_ID, NINETY_MINUTES);

  expect(mia.budgetMinutes).toEqual([90, 90, 90, 90, 90, 90, 90]);
});

test('refuses a name that another profile has', async () => {
  const { client } = await startProfileTest();

  const write = createProfile(client, { ...NEW_PROFILE_SETTINGS, name: 'mia' });

  await expect(write).rejects.toMatchObject({ code: 'duplicateProfileName' });
});

test.each(['unexpectedDocument', 'truncatedBody'] as const)(
  'does not take %s for a profile list',
  async fault => {
    const { client, router } = await startProfileTest({ profile: '7490' });
    router.faults.inject('kidPro', fault);

    await expect(fetchProfileSummaries(client)).rejects.toMatchObject({ code: 'unexpectedReply' });
  },
);
