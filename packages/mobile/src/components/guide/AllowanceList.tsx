// Duty-free allowances, one row for each kind of goods.

import type { Allowance, CountryInfo } from '@wayover/shared';
import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import Cigarette from 'lucide-react-native/icons/cigarette';
import FuelIcon from 'lucide-react-native/icons/fuel';
import Martini from 'lucide-react-native/icons/martini';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wine from 'lucide-react-native/icons/wine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUnconfirmed } from '../../helpers/guide/factText';
import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Card, Divider, Icon, Note, Row, SegmentedControl } from '..';
import { FactHeading } from './Unconfirmed';

const ICONS_BY_KIND: Record<Allowance['kind'], LucideIcon> = {
  tobacco: Cigarette,
  spirits: Martini,
  wine: Wine,
  beer: Beer,
  'wine-and-beer': Wine,
  alcohol: Wine,
  meat: Beef,
  fuel: FuelIcon,
  perfume: SprayCan,
  goods: ShoppingBag,
};

interface AllowanceListProps {
  customs: CountryInfo['customs'];
}

export function AllowanceList({
  customs,
}: AllowanceListProps): ReactElement | null {
  const [groupIndex, setGroupIndex] = useState(0);
  const groups = customs.allowanceGroups;
  const group = groups[groupIndex] ?? groups[0];
  if (!group) return null;

  return (
    <View>
      <FactHeading
        title={translate('guide.customs.allowances')}
        isUnconfirmed={isUnconfirmed(customs, 'allowanceGroups')}
      />
      {groups.length > 1 ? (
        <SegmentedControl
          style={styles.origins}
          label={translate('guide.customs.origin')}
          options={groups.map(({ title }, index) => ({
            value: index,
            label: title,
          }))}
          value={groupIndex}
          onChange={setGroupIndex}
        />
      ) : (
        <Note text={group.title} />
      )}
      <Card style={styles.card}>
        {group.items.map(({ kind, limit, detail }, index) => (
          <View key={index} accessible>
            {index > 0 && <Divider />}
            <Row gap="md" align="flex-start" style={styles.item}>
              <Icon
                icon={ICONS_BY_KIND[kind] ?? ShoppingBag}
                size={22}
                color="accent"
              />
              <View style={styles.text}>
                <Row justify="space-between" wraps>
                  <AppText>{translate(`guide.customs.goods.${kind}`)}</AppText>
                  <AppText variant="heading">{limit}</AppText>
                </Row>
                {detail && <Note text={detail} />}
              </View>
            </Row>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.md, paddingVertical: 2 },
  origins: { marginTop: spacing.md },
  item: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
