import type {MessageDescriptor} from 'react-intl';
import type {Region} from '../../api/generated';
import {createMessages} from '../../i18n/createMessages';

/** The name of each cruise region, the most sailed first. */
export const regionMessages: Record<Region, MessageDescriptor> = createMessages(
  'regions',
  {
    caribbean: 'Caribbean',
    mediterranean: 'Mediterranean',
    alaska: 'Alaska',
    'bahamas-bermuda': 'Bahamas & Bermuda',
    'northern-europe': 'Northern Europe',
    'british-isles': 'British Isles',
    'western-europe': 'Western Europe',
    'us-east-gulf': 'US East & Gulf Coast',
    'canada-new-england': 'Canada & New England',
    'pacific-coast': 'Pacific Coast',
    'mexico-central-america': 'Mexico & Central America',
    asia: 'Asia',
    'australia-new-zealand': 'Australia & New Zealand',
    'pacific-islands': 'Pacific Islands',
    'south-america': 'South America',
    'middle-east': 'Middle East',
    africa: 'Africa',
    arctic: 'Arctic',
    antarctica: 'Antarctica',
  },
);

export const REGIONS = Object.keys(regionMessages) as Region[];
