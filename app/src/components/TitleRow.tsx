import type { TextVariant } from '../theme/typography';
import { useLargeText } from '../theme/useLargeText';
import type { Action } from './Button';
import { InlineLink } from './InlineLink';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; variant: TextVariant; action?: Action | false };

/** The heading of a card or section, with a link at its right. */
export function TitleRow({ title, variant, action }: Props) {
  const wraps = useLargeText();
  return (
    <Row wrap={wraps}>
      <Text variant={variant} heading={2} fill={!wraps}>
        {title}
      </Text>
      {action && <InlineLink {...action} />}
    </Row>
  );
}
