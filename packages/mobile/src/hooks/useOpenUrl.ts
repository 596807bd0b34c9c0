// Opens a web page or the dialler, with a toast if the device cannot.

import { Linking } from 'react-native';

import { useToast } from '../components';
import { translate } from '../i18n';

export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();

  return url => {
    const message = url.startsWith('tel:')
      ? translate('guide.callFailed', { number: url.slice('tel:'.length) })
      : translate('guide.linkFailed', { url });
    Linking.openURL(url).catch(() => showToast({ message, tone: 'error' }));
  };
}
