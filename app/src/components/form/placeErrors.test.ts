import { expect, it } from 'vitest';
import { placeErrors } from './placeErrors';

it('puts each message under its field, in the order of the screen', () => {
  const refusal = {
    message: 'Check the form.',
    fields: { 'site_ids.2': 'No such site.', name: 'Required.' },
  };
  expect(placeErrors(refusal, ['name', 'site', 'site_ids'])).toEqual({
    underFields: [
      { field: 'name', message: 'Required.' },
      { field: 'site_ids', message: 'No such site.' },
    ],
    banner: undefined,
  });
});

it('keeps for the banner what no field can show', () => {
  expect(placeErrors({ message: 'No connection.' }, ['name']).banner).toBe('No connection.');
  const refusal = { message: 'Check the form.', fields: { lat: 'Required.' } };
  expect(placeErrors(refusal, ['name']).banner).toBe('Check the form. Required.');
});
