import { createJsonReply, createReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { escapeText } from '../core/xml';
import { listTimeValues, type FakeFamily } from './family-state';
import { BUILT_IN_TYPES, createProfile, type FakeProfile } from './sample-family';

const DAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const TIME_RULES = ['unlimited', 'limited', 'never'] as const;

function renderInput(type: string, name: string, value: string | number): string {
  return `<input type="${type}" name="${name}" value="${escapeText(String(value))}">`;
}

function renderCheckbox(name: string, isChecked: boolean): string {
  return `<input type="checkbox" name="${name}"${isChecked ? ' checked' : ''}>`;
}

function renderRadios(name: string, values: readonly string[], selectedValue: string): string[] {
  return values.map(
    value =>
      `<input type="radio" name="${name}" value="${value}"${value === selectedValue ? ' checked' : ''}>`,
  );
}

/** A real page has its time plan only in a script, as the allowed periods of each day. */
function renderTimerScript(profile: FakeProfile): string {
  const timeValues = listTimeValues(profile);
  const getAction = (minuteOfWeek: number) =>
    (timeValues.findLast(([time]) => time <= minuteOfWeek) ?? timeValues.at(-1))?.[1];
  const days = DAYS.map((_day, dayIndex) => {
    const renderMoment = (minutes: number) =>
      `new Moment(${dayIndex},${Math.floor(minutes / 60)},${minutes % 60})`;
    const actions = Array.from({ length: 1440 }, (_, minutes) =>
      getAction(dayIndex * 1440 + minutes),
    );
    const periods = [...actions.join('').matchAll(/1+/g)].map(
      run => `new Period(${renderMoment(run.index)}, ${renderMoment(run.index + run[0].length)})`,
    );
    return `[${periods.join(',')}]`;
  });
  return `<script>gTimer = new Timer("uiTimer", [${days.join(',')}]);</script>`;
}

function renderForm(profile: FakeProfile, sid: string): string {
  const isPersonal = !BUILT_IN_TYPES[profile.id];
  const controls = [
    renderInput('hidden', 'sid', sid),
    renderInput('hidden', 'back_to_page', 'kidPro'),
    renderInput('hidden', 'edit', profile.id),
    isPersonal ? renderInput('text', 'name', profile.name) : '',
    ...renderRadios('time', TIME_RULES, profile.time),
    ...renderRadios(
      'budget',
      ['unlimited', 'limited'],
      profile.budgetMinutes ? 'limited' : 'unlimited',
    ),
    ...DAYS.flatMap((day, dayIndex) => {
      const minutes = profile.budgetMinutes?.[dayIndex] ?? 1440;
      return [
        renderInput('text', `hours_${day}`, Math.floor(minutes / 60)),
        renderInput('text', `minutes_${day}`, String(minutes % 60).padStart(2, '0')),
      ];
    }),
    isPersonal ? renderCheckbox('share_budget', profile.isBudgetShared) : '',
    renderCheckbox('disallow_guest', profile.isGuestNetworkDenied),
    renderCheckbox('parental', profile.filterType !== undefined),
    ...renderRadios('filtertype', ['white', 'black'], profile.filterType ?? 'black'),
    renderCheckbox('bpjm', profile.hasYouthProtection),
    renderInput('hidden', 'netappschosen', profile.blockedApplications),
    '<select name="choosenetapps"><option value="choose">Bitte wählen ...</option><option value="3">FTP</option></select>',
    '<button type="submit" name="apply">OK</button><button type="submit" name="cancel">Abbrechen</button>',
  ];
  return `${renderTimerScript(profile)}\n<form method="POST" action="/internet/kids_profileedit.lua">\n${controls.join('\n')}\n</form>`;
}

/** As on a real router, every omitted field returns to its default, except for `netappschosen`. */
function readSubmittedProfile(previous: FakeProfile, fields: URLSearchParams): FakeProfile {
  const timerItems = [...fields].flatMap(([name, item]) =>
    /^timer_item_\d+$/.test(name) ? item : [],
  );
  // A budget of 0 means no limit.
  const readMinutes = (day: string) =>
    Number(fields.get(`hours_${day}`)) * 60 + Number(fields.get(`minutes_${day}`)) || 1440;
  return createProfile(previous.id, {
    name: BUILT_IN_TYPES[previous.id] ? previous.name : (fields.get('name') ?? ''),
    time: TIME_RULES.find(rule => rule === fields.get('time')) ?? 'unlimited',
    ...(timerItems.length > 0 && { timerItems }),
    ...(fields.get('budget') === 'limited' && { budgetMinutes: DAYS.map(readMinutes) }),
    isBudgetShared: fields.has('share_budget') && fields.get('budget') === 'limited',
    isGuestNetworkDenied: fields.has('disallow_guest'),
    ...(fields.has('parental') && {
      filterType: fields.get('filtertype') === 'white' ? 'white' : 'black',
    }),
    hasYouthProtection: fields.has('bpjm'),
    blockedApplications: fields.get('netappschosen') ?? previous.blockedApplications,
  });
}

function isValidProfile({ name, timerItems, budgetMinutes = [] }: FakeProfile): boolean {
  return (
    name !== '' &&
    timerItems.every(item => /^([01]\d|2[0-4])[0-5]\d;[01];\d{1,3}$/.test(item)) &&
    budgetMinutes.every(minutes => minutes >= 0 && minutes <= 1440)
  );
}

export function installProfileForm({ web }: RouterCore, family: FakeFamily): void {
  let nextProfileNumber = 5001;

  function saveProfile(profile: FakeProfile): void {
    const existingProfile = family.findProfile(profile.id);
    if (existingProfile) {
      Object.assign(existingProfile, profile);
    } else {
      family.profiles.push({ ...profile, id: `filtprof${nextProfileNumber++}` });
    }
  }

  web.addPage('kids_profileedit', {
    right: 'BoxAdmin',
    handleRequest({ fields }) {
      // An unknown id yields the form of a new profile.
      const profile = family.findProfile(fields.get('edit')) ?? createProfile('');
      if (!fields.has('apply')) {
        return createReply(
          'text/html',
          family.transformForm(renderForm(profile, fields.get('sid') ?? '')),
        );
      }
      const submittedProfile = readSubmittedProfile(profile, fields);
      const isValid = isValidProfile(submittedProfile);
      if (isValid && profile.id !== 'filtprof3') {
        saveProfile(submittedProfile);
      }
      return createJsonReply({
        pid: 'kids_profileedit',
        data: { apply: isValid ? 'ok' : 'valerror' },
      });
    },
  });
}
