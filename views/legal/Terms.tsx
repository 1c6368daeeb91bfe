import {LegalDocument} from './LegalDocument';
import {terms} from './messages';

export const Terms = () => <LegalDocument {...terms} />;
