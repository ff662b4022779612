import { createFunctions } from '../../../functions/src/createFunctions.js';
import * as deployedFunctions from '../../../functions/index.js';

test('the production entry exports every function', () => {
  const secretNames = { mailSigning: [], smtp: [], flightSource: [] };
  const expectedNames = Object.keys(createFunctions({ config: { secretNames } }));
  expect(Object.keys(deployedFunctions).sort()).toEqual(expectedNames.sort());
});
