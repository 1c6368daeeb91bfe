import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useTopBar} from '../navigation/useTopBar';
import {Screen, ScrollContent} from '../Screen';
import {SegmentedControl} from '../SegmentedControl';
import {codeMessages as messages} from './messages';

interface Props {
  title: string;
  createLabel: string;
  createContent: ReactNode;
  enterContent: ReactNode;
}

/** A screen that creates a code or takes one. Both parts stay mounted, so a switch loses neither. */
export const CodeScreen = ({
  title,
  createLabel,
  createContent,
  enterContent,
}: Props) => {
  const {formatMessage} = useIntl();
  const [mode, setMode] = useState<'create' | 'enter'>('create');
  useTopBar({title});
  return (
    <Screen>
      <ScrollContent>
        <SegmentedControl
          label={formatMessage(messages.mode)}
          options={[
            {value: 'create', label: createLabel},
            {value: 'enter', label: formatMessage(messages.enter)},
          ]}
          value={mode}
          onChange={setMode}
        />
        <View style={mode === 'create' ? styles.visible : styles.hidden}>
          {createContent}
        </View>
        <View style={mode === 'enter' ? styles.visible : styles.hidden}>
          {enterContent}
        </View>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  visible: {gap: 12},
  hidden: {display: 'none'},
});
