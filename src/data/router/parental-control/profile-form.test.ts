import fc from 'fast-check';
import { repeatForWeek } from '../../../domain/parental-control/time-plan';
import { escapeXml } from '../client/xml';
import { applyChanges, parseProfileForm, readSettings } from './profile-form';

function createFormHtml(controls = ''): string {
  return `<form><input type="radio" name="time" value="unlimited" checked><input type="checkbox" name="parental">${controls}</form>`;
}

function parseControls(controls?: string) {
  return parseProfileForm(createFormHtml(controls), 'filtprof9');
}

test('serialises the controls as a browser does', () => {
  const { fields } = parseControls(`
    <input type="checkbox" name="future_option" checked><input name="locked" value="1" disabled>
    <select name="list"><option value="a"><option value="b" selected></select>
    <textarea name="note">x &amp; y</textarea><input type="submit" name="cancel">`);

  expect(fields).toEqual({
    edit: 'filtprof9',
    time: 'unlimited',
    future_option: 'on',
    list: 'b',
    note: 'x & y',
  });
});

test('drops the session id of the form', () => {
  expect(parseControls('<input name="sid" value="1">').fields).not.toHaveProperty('sid');
});

test('rejects the form of another profile', () => {
  expect(() => parseControls('<input name="edit" value="">')).toThrow('is not that of profileId');
});

test('rejects a field with several values, which a write would lose', () => {
  expect(() => parseControls('<input name="app" value="1"><input name="app" value="2">')).toThrow(
    'several values',
  );
});

test('rejects a limited budget without its values', () => {
  const form = parseControls('<input type="radio" name="budget" value="limited" checked>');

  expect(() => readSettings(form)).toThrow('has no budget for monday');
});

test('rejects a form that is truncated at any position', () => {
  const html = createFormHtml('<input type="checkbox" name="bpjm" checked>');

  fc.assert(
    fc.property(fc.nat(html.length - 1), length => {
      expect(() => parseProfileForm(html.slice(0, length), '')).toThrow('missing or incomplete');
    }),
  );
});

test('reads any escaped name unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      expect(
        readSettings(parseControls(`<input name="name" value="${escapeXml(name)}">`)).name,
      ).toBe(name);
    }),
  );
});

test('a first budget also limits the time, with a plan that allows every hour', () => {
  const { fields } = applyChanges(parseControls(), { budgetMinutes: repeatForWeek(90) });

  expect(fields).toMatchObject({
    budget: 'limited',
    hours_sunday: '1',
    minutes_sunday: '30',
    time: 'limited',
    timer_item_0: '0000;1;1',
    timer_complete: '1',
  });
});

test('writes a plan without any window as never', () => {
  expect(applyChanges(parseControls(), { timePlan: repeatForWeek([]) }).fields.time).toBe('never');
});
