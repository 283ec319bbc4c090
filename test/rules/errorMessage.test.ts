import { UserError } from '@/model/UserError';
import { errorMessage } from '@/rules/errorMessage';

test('a message written for the user is shown as it is', () => {
  expect(errorMessage(new UserError('Give the vault a name.'))).toBe('Give the vault a name.');
});

test('any other error’s message is kept from the user', () => {
  expect(errorMessage(new Error('EACCES /data/secret.jpg'))).not.toContain('secret');
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file because the volume “User” is out of space.',
  'Error code 13: database or disk is full',
])('"%s" is explained as a full phone', (message) => {
  expect(errorMessage(new Error(message))).toContain('out of space');
});
