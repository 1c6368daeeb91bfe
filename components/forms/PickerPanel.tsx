import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../Button';
import {Card} from '../Card';
import {commonMessages} from '../messages';

/** The card around a picker that opens inside a form. */
export const PickerPanel = ({
  onDone,
  children,
}: PropsWithChildren<{onDone: () => void}>) => (
  <Card style={styles.card}>
    {children}
    <Button
      variant="plain"
      label={useIntl().formatMessage(commonMessages.done)}
      style={styles.doneButton}
      onPress={onDone}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {alignItems: 'center'},
  doneButton: {alignSelf: 'flex-end', paddingHorizontal: 16},
});
