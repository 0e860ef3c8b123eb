import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { i18n } from 'i18n';
import type { Services } from 'services/services';
import { ServicesContext } from 'services/servicesContext';
import type { AppStore } from 'store/createAppStore';

interface Props extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({
  services,
  store,
  children,
}: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
