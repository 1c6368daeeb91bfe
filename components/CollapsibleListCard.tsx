import {Children, useState, type PropsWithChildren} from 'react';
import {Button} from './Button';
import {ListCard} from './Card';

interface Props extends PropsWithChildren {
  collapsedRowCount: number;
  expandLabel: string;
}

/** A `ListCard` that shows its first rows, and the rest on request. */
export const CollapsibleListCard = ({
  collapsedRowCount,
  expandLabel,
  children,
}: Props) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const shownRows = isExpanded ? rows : rows.slice(0, collapsedRowCount);
  return (
    <ListCard>
      {shownRows}
      {shownRows.length < rows.length && (
        <Button
          variant="plain"
          label={expandLabel}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
};
