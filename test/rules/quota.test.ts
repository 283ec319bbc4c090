import { PLANS } from '@/rules/plans';
import { localDateKey, scansLeft, withScanCharged } from '@/rules/quota';

const TODAY = '2027-03-10';
const used = (scansUsed: number, date = TODAY) => ({ date, scansUsed, lastScanId: 'earlier' });

test('a free user who has saved two scans has three left', () => {
  expect(scansLeft(PLANS.free, used(2), TODAY)).toBe(3);
});

test('scans saved under Pro never make the free count negative', () => {
  expect(scansLeft(PLANS.free, used(9), TODAY)).toBe(0);
});

test('a Pro user never runs out', () => {
  expect(scansLeft(PLANS.pro, used(500), TODAY)).toBe(Infinity);
});

test.each(['2027-03-09', '2027-03-11'])('scans counted on %s do not count today', (date) => {
  expect(scansLeft(PLANS.free, used(5, date), TODAY)).toBe(5);
});

test('the first scan of a new day starts the count at one', () => {
  expect(withScanCharged(used(5, '2027-03-09'), 'new', TODAY)).toMatchObject({
    date: TODAY,
    scansUsed: 1,
  });
});

test('charging the same scan twice counts it once', () => {
  const once = withScanCharged(used(1), 'new', TODAY);

  expect(withScanCharged(once, 'new', TODAY).scansUsed).toBe(2);
});

test.each([
  ['America/Los_Angeles', '2027-03-09'],
  ['UTC', '2027-03-10'],
])('the day is that of the phone’s time zone, %s', (timeZone, date) => {
  expect(localDateKey(Date.parse('2027-03-10T02:00:00Z'), timeZone)).toBe(date);
});
