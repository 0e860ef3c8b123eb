import { Linking } from 'react-native';

import { i18n } from 'i18n';
import { showToast } from './toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast('error', i18n.t('settings.linkFailed')),
  );
}
