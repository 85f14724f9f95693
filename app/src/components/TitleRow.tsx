import type { TextVariant } from '../theme/typography';
import type { Action } from './Button';
import { InlineLink } from './InlineLink';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; variant: TextVariant; action?: Action | false };

/** The heading of a card or section, with a link at its right. */
export function TitleRow({ title, variant, action }: Props) {
  return (
    <Row>
      <Text variant={variant} heading={2} fill>
        {title}
      </Text>
      {action && <InlineLink {...action} />}
    </Row>
  );
}
