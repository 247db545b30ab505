import { isGenericOccasion, requiresHostOnBill } from '@/utils/hints';

test.each(['Geschäftsessen', ' geschaeftsessen. ', 'MEETING', 'Business-Lunch'])(
  '"%s" is a generic occasion',
  (occasion) => {
    expect(isGenericOccasion(occasion)).toBe(true);
  },
);

test.each(['Besprechung Rahmenvertrag', 'Projektabschluss', ''])(
  '"%s" is not a generic occasion',
  (occasion) => {
    expect(isGenericOccasion(occasion)).toBe(false);
  },
);

test('the bill must name the host above 250 euros', () => {
  expect([25_000, 25_001].map(requiresHostOnBill)).toEqual([false, true]);
});
