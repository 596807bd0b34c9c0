// Replaces a reporting screen whose crossing or timer no longer exists.

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState, Screen, ScreenHeader } from '../../../components';

interface MissingContentScreenProps {
  title: string;
  message: string;
}

export function MissingContentScreen({
  title,
  message,
}: MissingContentScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} backIcon="close" />}>
      <EmptyState icon={SearchX} title={message} />
    </Screen>
  );
}
