import { parsePhoneNumber } from './phoneNumber';

test.each(['٠٥٠١٢٣٤٥٦٧', '۰۵۰۱۲۳۴۵۶۷', '0501234567'])('F5: %s is the same Saudi number', (text) => {
  expect(parsePhoneNumber(text)).toBe('+966501234567');
});

test.each([
  '50 123 4567',
  '+966 50-123-4567',
  '00966501234567',
  '966501234567',
  '+966 0501234567',
  '\u202A966 50 123 4567+\u202C',
])('reads the written form %j', (text) => {
  expect(parsePhoneNumber(text)).toBe('+966501234567');
});

test('keeps the country code of a foreign number', () => {
  expect(parsePhoneNumber('+965 5001 2345')).toBe('+96550012345');
});

test.each(['', '05012', '0111234567', '05012345678', '0501234567x', '+1'])('rejects %j', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});
