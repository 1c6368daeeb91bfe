import {LegalDocument} from './LegalDocument';
import {privacyPolicy} from './messages';

export const PrivacyPolicy = () => <LegalDocument {...privacyPolicy} />;
