// The sources and licences of the data, typeface, flags and icons.

import { guideCredits } from '@wayover/shared';
import catalogue from '@wayover/shared/data/crossings.json';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Icon,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../../components';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { translate } from '../../../i18n';

interface Credit {
  title: string;
  credit?: string;
  licence?: string;
  url?: string;
}

interface CreditSectionProps {
  title: string;
  credits: readonly Credit[];
}

const CROSSING_CREDITS = catalogue.credits.map(({ credit, licence, url }) => ({
  title: credit,
  licence,
  url,
}));

const DESIGN_SOURCES = [
  {
    key: 'typeface',
    licence: 'SIL OFL 1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    key: 'flags',
    licence: 'MIT',
    url: 'https://github.com/HatScripts/circle-flags',
  },
  { key: 'icons', licence: 'ISC', url: 'https://lucide.dev' },
] as const;

function CreditSection({ title, credits }: CreditSectionProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <View>
      <SectionHeading title={title} />
      {credits.map(({ title: source, credit, licence, url }, index) => (
        <ListRow
          key={source}
          title={source}
          subtitle={credit ?? licence}
          hasDivider={index < credits.length - 1}
          hasChevron={false}
          trailing={
            url ? (
              <Icon icon={ExternalLink} size={18} color="secondary" />
            ) : null
          }
          onPress={url ? () => openUrl(url) : undefined}
        />
      ))}
    </View>
  );
}

export function CreditsScreen(): ReactNode {
  const designCredits = DESIGN_SOURCES.map(({ key, ...source }) => ({
    ...source,
    title: translate(`account.credits.${key}`),
  }));

  return (
    <Screen
      header={<ScreenHeader title={translate('account.credits.title')} />}
    >
      <CreditSection
        title={translate('account.credits.crossings')}
        credits={CROSSING_CREDITS}
      />
      <CreditSection
        title={translate('account.credits.guide')}
        credits={guideCredits}
      />
      <CreditSection
        title={translate('account.credits.design')}
        credits={designCredits}
      />
    </Screen>
  );
}
