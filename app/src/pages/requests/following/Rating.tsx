import { ratingInput } from '@keyround/core/requests/inputs';
import { isRatingFinal, type FollowedRequest } from '@keyround/core/requests/records';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { z } from 'zod';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldNote } from '../../../components/form/Field';
import { FormCard } from '../../../components/form/FormCard';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useField } from '../../../components/form/useField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { useTexts } from '../../../i18n/useTexts';
import { height } from '../../../theme/measures';
import { useTheme } from '../../../theme/useTheme';

export type OnRate = (rating: z.output<typeof ratingInput>) => Promise<unknown>;

type Props = { request: FollowedRequest; onRate: OnRate };

const scores = [1, 2, 3, 4, 5] as const;

function Star({ lit, size }: { lit: boolean; size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="m12 3 2.8 5.8 6.2.9-4.5 4.4 1.1 6.3-5.6-3-5.6 3 1.1-6.3L3 9.7l6.2-.9z"
        fill={lit ? colors.accent : 'none'}
        stroke={lit ? colors.accent : colors.outline}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The sender's rating: asked for, and then shown with the way to change it. */
export function OwnRating({ request, onRate }: Props) {
  const t = useTexts('requests');
  const { clock } = useDevice();
  const [isChanging, setChanging] = useState(false);
  if (request.rating === null || isChanging)
    return (
      <RatingForm request={request} onRate={(rating) => onRate(rating).then(() => setChanging(false))} />
    );
  const change = { label: t('rating.change'), onPress: () => setChanging(true) };
  return (
    <GivenRating
      title={t('rating.thanks')}
      request={request}
      action={!isRatingFinal(request, clock.now()) && change}
    />
  );
}

function RatingForm({ request: { rating, feedback }, onRate }: Props) {
  const t = useTexts('requests');
  const form = useSubmitForm({
    schema: ratingInput,
    defaults: rating ? { rating, feedback } : {},
    onSubmit: onRate,
  });
  const { value, onChange, focusRef, error } = useField(form, 'rating');
  const chosen = scores.find((score) => score === value);

  return (
    <FormCard>
      <Stack align="center" gap="small">
        <Text variant="cardTitle" heading={2}>
          {t('rating.question')}
        </Text>
        <View role="radiogroup" aria-label={t('rating')} style={styles.stars}>
          {scores.map((score) => (
            <Tappable
              key={score}
              ref={score === 1 ? focusRef : undefined}
              role="radio"
              aria-checked={score === chosen}
              aria-label={t('stars', { count: score })}
              onPress={() => onChange(score)}
              style={styles.star}
            >
              <Star lit={score <= (chosen ?? 0)} size={42} />
            </Tappable>
          ))}
        </View>
        <FieldNote hint={t(chosen ? `score.${chosen}` : 'rating.prompt')} error={error} />
      </Stack>
      {chosen && (
        <>
          <TextField form={form} name="feedback" kind="multiline" label={t('rating.comment')} optional />
          <SubmitButton form={form} label={t('rating.send')} icon={Send2} variant="accent" />
        </>
      )}
    </FormCard>
  );
}

export function GivenRating({
  title,
  request: { rating, feedback },
  action,
}: {
  title: string;
  request: FollowedRequest;
  action?: Action | false;
}) {
  if (rating === null) return null;
  return (
    <Card title={title} action={action}>
      <Stars rating={rating} size={26} />
      {feedback ? <Text selectable>{feedback}</Text> : null}
    </Card>
  );
}

export function Stars({ rating, size }: { rating: number; size: number }) {
  const t = useTexts('requests');
  return (
    <View role="img" accessible aria-label={t('stars', { count: rating })} style={styles.stars}>
      {scores.map((score) => (
        <Star key={score} lit={score <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { width: 48, height: height.field, alignItems: 'center', justifyContent: 'center' },
});
