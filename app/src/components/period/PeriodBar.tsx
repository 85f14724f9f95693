import type { ComponentProps } from 'react';
import { useIsWide } from '../../theme/useIsWide';
import { FilterBar } from '../list/FilterBar';
import { Stack } from '../Stack';
import { PeriodStepper } from './PeriodStepper';

type Props = ComponentProps<typeof PeriodStepper> & ComponentProps<typeof FilterBar>;

/** A `FilterBar` led by a period that can be stepped through. */
export function PeriodBar({ range, onChange, search, children }: Props) {
  const isWide = useIsWide();
  const stepper = <PeriodStepper range={range} onChange={onChange} />;
  return (
    <Stack gap="small">
      {!isWide && stepper}
      <FilterBar search={search}>
        {isWide && stepper}
        {children}
      </FilterBar>
    </Stack>
  );
}
