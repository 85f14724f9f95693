import type { ComponentProps } from 'react';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { Submission } from './useSubmitForm';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & { form: Submission };

/** A form's button. A failure that belongs to no field shows over it, where the eye is. */
export function SubmitButton({ form, ...button }: Props) {
  return (
    <>
      {form.failure ? <Banner tone="danger" message={form.failure} /> : null}
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
