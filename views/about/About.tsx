import Anchor from 'lucide-react-native/icons/anchor';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card, ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useTopBar} from '../../components/navigation/useTopBar';
import {OceanScene} from '../../components/OceanScene';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenLinkRow} from '../../components/ScreenLinkRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {formatTimeZone} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {radii} from '../../theme/theme';
import {messages} from './messages';

const CREDITS = [
  {topic: 'positions', icon: RadioTower},
  {topic: 'ports', icon: Anchor},
  {topic: 'weather', icon: CloudSun},
  {topic: 'maps', icon: MapIcon},
  {topic: 'webcams', icon: Video},
] as const;

export const About = () => {
  const {formatMessage} = useIntl();
  const {device} = useServices();
  useTopBar({title: formatMessage(messages.title)});
  return (
    <Screen>
      <ScrollContent>
        <View style={styles.hero}>
          <OceanScene />
          <Text role="heading" variant="screenTitle" color="onImage">
            {formatMessage(messages.appName)}
          </Text>
          <Text variant="label" color="onImage">
            {formatMessage(messages.version, {version: device.getAppVersion()})}
          </Text>
        </View>
        <ListCard>
          <ScreenLinkRow
            title={formatMessage(messages.privacyPolicy)}
            icon={ShieldCheck}
            route={['PrivacyPolicy']}
          />
          <ScreenLinkRow
            title={formatMessage(messages.terms)}
            icon={FileText}
            route={['Terms']}
          />
          <ScreenLinkRow
            title={formatMessage(messages.licences)}
            icon={Scale}
            route={['Licences']}
          />
        </ListCard>
        <Card>
          <ListRow
            leading={<IconTile icon={Clock} color="textMuted" />}
            title={formatMessage(messages.timeZone)}
            subtitle={formatTimeZone(device.getTimeZone())}
          />
        </Card>
        <Section title={formatMessage(messages.credits)}>
          <ListCard>
            {CREDITS.map(({topic, icon}) => (
              <ListRow
                key={topic}
                leading={<IconTile icon={icon} color="textMuted" />}
                title={formatMessage(messages[topic])}
                subtitle={formatMessage(messages[`${topic}Source`])}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: {
    minHeight: 180,
    padding: 18,
    paddingBottom: 100,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
