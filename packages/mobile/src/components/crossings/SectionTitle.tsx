// The heading of a section of crossings.

import type { LucideIcon } from 'lucide-react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import type { SectionName } from '../../helpers/crossings/listSections';
import { translate } from '../../i18n';
import { Icon, SectionHeading } from '..';

const SECTION_ICONS: Partial<Record<SectionName, LucideIcon>> = {
  favourites: Star,
  distance: Navigation,
};

export function SectionTitle({ name }: { name: SectionName }): ReactElement {
  const icon = SECTION_ICONS[name];
  return (
    <SectionHeading
      title={translate(`crossings.sections.${name}`)}
      leading={icon && <Icon icon={icon} size={16} color="accent" isFilled />}
    />
  );
}
