import { expect, test } from 'vitest';
import { getClientNetwork } from './clientNetwork.js';

test.for([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['2001:DB8::1', '2001:db8::'],
  ['invalid', 'unknown'],
  [undefined, 'unknown'],
])('maps %s to %s', ([address, expectedNetwork]) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});
