import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ComponentProps } from 'react';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';

/** An emergency that stands over every screen until it is over. */
export function Pin({ onPress, ...banner }: ComponentProps<typeof Banner> & { onPress: () => void }) {
  return (
    <Tappable onPress={onPress} aria-label={banner.message}>
      <Banner {...banner} trailing={<Icon icon={ArrowRight2} color={banner.tone} size={14} />} />
    </Tappable>
  );
}
