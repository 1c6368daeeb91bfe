import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../../components/Banner';
import {messages} from './messages';
import type {CheckoutNotice} from './useCheckout';

const INFO = {icon: Info, color: 'primary'} as const;
const WAITING = {icon: Clock, color: 'warning'} as const;
const ERROR = {icon: CircleAlert, color: 'danger'} as const;

const APPEARANCES = {
  cancelled: INFO,
  nothingToRestore: INFO,
  pending: WAITING,
  unconfirmed: WAITING,
  failed: ERROR,
  restoreFailed: ERROR,
};

export const NoticeBanner = ({notice}: {notice: CheckoutNotice}) => {
  const text = useIntl().formatMessage(messages[notice]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return <Banner text={text} {...APPEARANCES[notice]} />;
};
