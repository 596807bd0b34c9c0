// The equipment that a car must carry.

import type { LucideIcon } from 'lucide-react-native';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import Shirt from 'lucide-react-native/icons/shirt';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { SettingsRow } from '..';

// Equipment is free text that an operator can correct, so icons match keywords.
const ICONS_BY_KEYWORD: [RegExp, LucideIcon][] = [
  [/triangle/i, TriangleAlert],
  [/vest/i, Shirt],
  [/first-aid/i, BriefcaseMedical],
  [/extinguisher/i, FireExtinguisher],
  [/wheel/i, LifeBuoy],
  [/bulb/i, Lightbulb],
  [/\brope/i, Link],
  [/\bform/i, FileText],
];

function getEquipmentIcon(item: string): LucideIcon {
  return (
    ICONS_BY_KEYWORD.find(([keyword]) => keyword.test(item))?.[1] ?? CircleCheck
  );
}

interface EquipmentListProps {
  equipment: string[];
}

export function EquipmentList({
  equipment,
}: EquipmentListProps): ReactElement[] {
  const items =
    equipment.length > 0 ? equipment : [translate('guide.rules.noEquipment')];
  return items.map((item, index) => (
    <SettingsRow
      key={item}
      icon={getEquipmentIcon(item)}
      title={item}
      hasDivider={index < items.length - 1}
    />
  ));
}
