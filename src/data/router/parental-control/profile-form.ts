import { AppError } from '../../../domain/errors';
import { hasBudget } from '../../../domain/parental-control/budget';
import {
  UNLIMITED_MINUTES,
  type FilterMode,
  type ProfileChanges,
  type ProfileSettings,
} from '../../../domain/parental-control/profile';
import {
  isAlwaysAllowed,
  repeatForWeek,
  WHOLE_DAY,
  type TimePlan,
} from '../../../domain/parental-control/time-plan';
import { listControls, parseClosedElements, serializeForm } from './html';
import { encodeTimerItems, parseScriptPlan, parseTimerItems } from './timer-items';

const DAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
// The web client supplies these. The form's own session id can be outdated by the time of the write.
const REQUEST_FIELD = /^(sid|xhr|lang|page|oldpage)$/;

type Fields = Record<string, string>;

export interface ProfileForm {
  /** What a browser submits for the unchanged form, with the fields that the app does not know. */
  fields: Fields;
  /** Also has the unchecked and the disabled controls. */
  controlNames: Set<string | undefined>;
}

export function throwUnexpectedForm(reason: string): never {
  throw new AppError('unexpectedProfileForm', `Profile form ${reason}`);
}

function omitFields(fields: Fields, namePattern: RegExp): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !namePattern.test(name)));
}

/** `profileId` is empty for the form of a new profile. */
export function parseProfileForm(html: string, profileId: string): ProfileForm {
  const form =
    parseClosedElements(html, 'form').find(candidate =>
      listControls(candidate).some(({ attribs }) => attribs.name === 'time'),
    ) ?? throwUnexpectedForm('is missing or incomplete');
  const entries = serializeForm(form).filter(([name]) => !REQUEST_FIELD.test(name));
  const fields: Fields = { edit: profileId, ...Object.fromEntries(entries) };
  const controlNames = new Set(listControls(form).map(({ attribs }) => attribs.name));
  if (fields.edit !== profileId) {
    throwUnexpectedForm(`is not that of profileId ${profileId}`);
  }
  if (!controlNames.has('parental')) {
    throwUnexpectedForm('has no control named parental');
  }
  if (entries.some(([name, value]) => fields[name] !== value)) {
    throwUnexpectedForm('has a field with several values');
  }
  // The HTML has no timer inputs. The page's script adds them when the form is submitted.
  const plan = parseScriptPlan(html);
  return { fields: plan ? writeTimerItems(fields, plan) : fields, controlNames };
}

function readBudget(fields: Fields): number[] {
  if (fields.budget !== 'limited') {
    return repeatForWeek(UNLIMITED_MINUTES);
  }
  return DAY_NAMES.map(day => {
    const minutes = Number(fields[`hours_${day}`]) * 60 + Number(fields[`minutes_${day}`]);
    return Number.isInteger(minutes) ? minutes : throwUnexpectedForm(`has no budget for ${day}`);
  });
}

function readTimePlan(fields: Fields): TimePlan | undefined {
  switch (fields.time) {
    case 'unlimited':
      return repeatForWeek([WHOLE_DAY]);
    case 'never':
      return repeatForWeek([]);
    case 'limited':
      return parseTimerItems(
        Object.entries(fields).flatMap(([name, item]) => (/^timer_item_/.test(name) ? item : [])),
      );
    default:
      return throwUnexpectedForm('has an unknown value for time');
  }
}

function readFilterMode({ parental, filtertype }: Fields): FilterMode {
  if (parental === undefined) {
    return 'none';
  }
  return filtertype === 'black' || filtertype === 'white'
    ? `${filtertype}list`
    : throwUnexpectedForm('has an unknown value for filtertype');
}

export function readSettings({ fields, controlNames }: ProfileForm): ProfileSettings {
  // The router ignores `share_budget` without a limited budget.
  const isBudgetShared = 'share_budget' in fields && fields.budget === 'limited';
  return {
    name: fields.name ?? '',
    budgetMinutes: controlNames.has('budget') ? readBudget(fields) : undefined,
    isBudgetShared: controlNames.has('share_budget') ? isBudgetShared : undefined,
    timePlan: readTimePlan(fields),
    filterMode: readFilterMode(fields),
  };
}

function writeBudget(fields: Fields, budgetMinutes: number[]): Fields {
  const isLimited = hasBudget(budgetMinutes);
  const nextFields: Fields = { ...fields, budget: isLimited ? 'limited' : 'unlimited' };
  budgetMinutes.forEach((minutes, dayIndex) => {
    nextFields[`hours_${DAY_NAMES[dayIndex]}`] = String(Math.floor(minutes / 60));
    nextFields[`minutes_${DAY_NAMES[dayIndex]}`] = String(minutes % 60).padStart(2, '0');
  });
  return isLimited && fields.time === 'unlimited'
    ? writeTimePlan(nextFields, repeatForWeek([WHOLE_DAY]))
    : nextFields;
}

function getTimeRule(plan: TimePlan, isBudgetLimited: boolean): string {
  if (plan.every(windows => windows.length === 0)) {
    return 'never';
  }
  // No source shows that a budget applies with `time=unlimited`.
  return !isBudgetLimited && isAlwaysAllowed(plan) ? 'unlimited' : 'limited';
}

function writeTimerItems(fields: Fields, plan: TimePlan): Fields {
  const items = encodeTimerItems(plan);
  return {
    ...omitFields(fields, /^timer_(item_|complete)/),
    ...Object.fromEntries(items.map((item, index) => [`timer_item_${index}`, item])),
    ...(items.length === 1 && { timer_complete: '1' }),
  };
}

function writeTimePlan(fields: Fields, plan: TimePlan): Fields {
  return { ...writeTimerItems(fields, plan), time: getTimeRule(plan, fields.budget === 'limited') };
}

function writeFilterMode(fields: Fields, filterMode: FilterMode): Fields {
  return filterMode === 'none'
    ? omitFields(fields, /^(parental|filtertype)$/)
    : { parental: 'on', ...fields, filtertype: filterMode === 'whitelist' ? 'white' : 'black' };
}

/** A write replaces the profile and switches off every omitted checkbox, so all other fields stay. */
export function applyChanges(form: ProfileForm, changes: ProfileChanges): ProfileForm {
  const { name, budgetMinutes, isBudgetShared, timePlan, filterMode } = changes;
  let { fields } = form;
  if (name !== undefined) {
    fields = { ...fields, name };
  }
  if (budgetMinutes) {
    fields = writeBudget(fields, budgetMinutes);
  }
  if (isBudgetShared !== undefined) {
    fields = {
      ...omitFields(fields, /^share_budget$/),
      ...(isBudgetShared && { share_budget: 'on' }),
    };
  }
  if (timePlan) {
    fields = writeTimePlan(fields, timePlan);
  }
  if (filterMode) {
    fields = writeFilterMode(fields, filterMode);
  }
  return { ...form, fields };
}
