import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';

type Props = { title: string; prompt?: string; children?: ReactNode };

/** The frame of the screens that come before a person's own. */
export function Cover({ title, prompt, children }: Props) {
  return (
    <Screen width="narrow">
      <Wordmark />
      <Stack gap="tight">
        <Text variant="title" heading={1}>
          {title}
        </Text>
        {prompt ? <Text color="secondary">{prompt}</Text> : null}
      </Stack>
      <Stack>{children}</Stack>
    </Screen>
  );
}
