import { FILTERS } from '@/model/page';
import { allowsBatch, allowsFilter, PLANS, usableFilter } from '@/rules/plans';

test('Original and B&W are the free filters', () => {
  expect(FILTERS.filter((filter) => allowsFilter(PLANS.free, filter))).toEqual(['original', 'bw']);
});

test('a default of Enhanced applies with Pro', () => {
  expect(usableFilter(PLANS.pro, 'enhanced')).toBe('enhanced');
});

test('a default of Enhanced gives way to Original after a lapse', () => {
  expect(usableFilter(PLANS.free, 'enhanced')).toBe('original');
});

test('only Pro scans batches', () => {
  expect([allowsBatch(PLANS.free), allowsBatch(PLANS.pro)]).toEqual([false, true]);
});
