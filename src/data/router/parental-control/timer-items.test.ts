import fc from 'fast-check';
import { repeatForWeek, WHOLE_DAY } from '../../../domain/parental-control/time-plan';
import { encodeTimerItems, parseScriptPlan, parseTimerItems } from './timer-items';

const windowArbitrary = fc
  .uniqueArray(fc.integer({ min: 0, max: 96 }), { minLength: 2, maxLength: 2 })
  .map(steps => ({ start: Math.min(...steps) * 15, end: Math.max(...steps) * 15 }));
const dayArbitrary = fc.array(fc.oneof(windowArbitrary, fc.constant(WHOLE_DAY)), { maxLength: 1 });

test('encodes equal days with one day mask', () => {
  expect(encodeTimerItems(repeatForWeek([{ start: 420, end: 1230 }]))).toEqual([
    '0700;1;127',
    '2030;0;127',
  ]);
});

test('encodes a plan without restriction as the single item that the web UI sends', () => {
  expect(encodeTimerItems(repeatForWeek([WHOLE_DAY]))).toEqual(['0000;1;1']);
});

test('reads 2400 as the end of the day', () => {
  expect(parseTimerItems(['0000;1;96', '2400;0;96'])).toEqual([
    [],
    [],
    [],
    [],
    [],
    [WHOLE_DAY],
    [WHOLE_DAY],
  ]);
});

test('returns no plan when one item has an unknown format', () => {
  expect(parseTimerItems(['0700;1;127', '20:30;off'])).toBeUndefined();
});

test('every editable plan survives encoding and parsing', () => {
  fc.assert(
    fc.property(fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }), plan => {
      expect(parseTimerItems(encodeTimerItems(plan))).toEqual(plan);
    }),
  );
});

test('reads the plan from the script of the profile page', () => {
  const html = `<script>gTimer = new Timer("uiTimer",
    [[],[new Period(new Moment(1,7,0), new Moment(1,20,30))],[],[],[],[],
    [new Period(new Moment(6,0,0), new Moment(6,24,0))]]
    );</script>`;

  expect(parseScriptPlan(html)).toEqual([
    [],
    [{ start: 420, end: 1230 }],
    [],
    [],
    [],
    [],
    [{ start: 0, end: 1440 }],
  ]);
});

test('reads no plan from a truncated script', () => {
  const html = '<script>[[new Period(new Moment(0,7,0), new Moment(0,20,30))],[';

  expect(parseScriptPlan(html)).toBeUndefined();
});
