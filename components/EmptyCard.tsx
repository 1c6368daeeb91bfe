import {Card} from './Card';
import {Text} from './Text';

/** One sentence in place of a section's list. */
export const EmptyCard = ({text}: {text: string}) => (
  <Card isPadded>
    <Text color="textMuted">{text}</Text>
  </Card>
);
