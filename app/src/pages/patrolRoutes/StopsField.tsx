import type { Stop } from '@keyround/core/patrolRoutes/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/form/Field';
import { useChoiceField } from '../../components/form/useChoiceField';
import { Pill } from '../../components/Pill';
import { RoundButton } from '../../components/RoundButton';
import { pagedOptions } from '../../components/sheet/options';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { usePages } from '../../services/useRead';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import type { RouteForm } from './RouteEditorScreen';
import { RouteMap } from './RouteMap';

type Props = { form: RouteForm; known: readonly Stop[] };

/** A route's checkpoints: chosen from the site's, put in order, and drawn on a map. */
export function StopsField({ form, known }: Props) {
  const t = useTexts('patrolRoutes');
  const newCheckpoint = useTexts('checkpoints')('new');
  const styles = useStyles();
  const siteId = useWatch({ control: form.control, name: 'site_id' }) ?? undefined;
  const { chosen, pick, error, focusRef } = useChoiceField({
    form,
    name: 'checkpoint_ids',
    label: t('checkpoints'),
    multiple: true,
  });
  const [search, onSearch] = useState('');
  const offered = usePages('listCheckpoints', siteId ? { site_id: siteId, q: search || undefined } : null);
  const [seen, setSeen] = useState(known);
  const stops = chosen.flatMap((id) => seen.find((stop) => stop.id === id) ?? []);
  const ids = stops.map(({ id }) => id);

  const { open, sheet } = useOptionSheet({
    title: t('checkpoints'),
    options: pagedOptions(offered, ({ id, name }: Stop) => ({ value: id, label: name }), {
      search,
      onSearch,
    }),
    chosen: ids,
    multiple: true,
    onPick(id) {
      setSeen([...seen, ...(offered.data ?? []).filter((stop) => stop.id === id)]);
      pick(id);
    },
  });

  function move(id: string, to: number) {
    const others = ids.filter((each) => each !== id);
    form.setValue('checkpoint_ids', [...others.slice(0, to), id, ...others.slice(to)], { shouldDirty: true });
  }

  return (
    <Stack gap="small">
      {stops.length > 0 && <RouteMap stops={stops} />}
      {stops.map(({ id, name }, index) => (
        <View key={id} style={styles.stop}>
          <Pill label={String(index + 1)} tone="accent" />
          <Text variant="value" fill>
            {name}
          </Text>
          <Row gap="none">
            <RoundButton
              icon={ArrowUp2}
              label={t('stops.up', { name })}
              variant="bare"
              disabled={index === 0}
              onPress={() => move(id, index - 1)}
            />
            <RoundButton
              icon={ArrowDown2}
              label={t('stops.down', { name })}
              variant="bare"
              disabled={index === stops.length - 1}
              onPress={() => move(id, index + 1)}
            />
            <RoundButton
              icon={CloseCircle}
              label={t('remove', { name })}
              variant="bare"
              onPress={() => pick(id)}
            />
          </Row>
        </View>
      ))}
      <View ref={focusRef} tabIndex={-1}>
        <FieldNote hint={stops.length === 0 ? t('stops.hint') : undefined} error={error} />
      </View>
      <Row gap="small" wrap>
        <Button variant="quiet" compact icon={Location} label={t('stops.choose')} onPress={open} />
        <Button
          variant="link"
          icon={Add}
          label={newCheckpoint}
          onPress={() => go('NewCheckpoint', { site_id: siteId })}
        />
      </Row>
      {sheet}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingLeft: space.small,
    paddingVertical: 2,
    borderRadius: radius.well,
    backgroundColor: colors.field,
  },
}));
