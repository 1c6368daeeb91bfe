import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {radii} from '../theme/theme';
import {createThemedStyles} from '../theme/useTheme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export const Card = ({isPadded = false, style, ...props}: CardProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props} />
  );
};

/** A card with a separator between its children. */
export const ListCard = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
};

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Together the rows look like a `ListCard`. */
export const CardSegment = ({isFirst, isLast, children}: CardSegmentProps) => {
  const styles = useStyles();
  return (
    <Card
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {children}
    </Card>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: {padding: 14},
  separator: {height: 1, backgroundColor: colors.border},
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
}));
