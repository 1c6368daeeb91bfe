import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from './Button';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  /** Muted text at the end of the header. */
  note?: string;
  action?: {label: string; onPress: () => void; isLoading?: boolean};
}

export const SectionHeader = ({title, note, action}: HeaderProps) => (
  <View style={styles.header}>
    <Text role="heading" variant="section" style={styles.title}>
      {title}
    </Text>
    {!!note && (
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    )}
    {action && <Button variant="plain" style={styles.action} {...action} />}
  </View>
);

export const Section = ({
  children,
  ...headerProps
}: PropsWithChildren<HeaderProps>) => (
  <View style={styles.section}>
    <SectionHeader {...headerProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 8},
  header: {
    paddingTop: 4,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: {flexShrink: 1},
  // Keeps the full touch target without making the header taller.
  action: {marginVertical: -11, paddingHorizontal: 0},
});
